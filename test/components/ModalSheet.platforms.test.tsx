import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Text } from 'react-native';

import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { SheetHost } from '@/components/ui/sheets/SheetHost';
import { I18N_INSTANCES } from '@/locales/i18n';
import { advanceClock } from '@/test/support/actions/systemEvents';

// Jest sends no layout events, so the library mounts a sheet but never starts its animation.
// `src` is the entry that Metro bundles. The worklets of the CommonJS build do not run.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({ findNodeHandle: () => 1 }));

const FRAME_DURATION_MS = 17;

function SheetScreen({ isOpen }) {
  return (
    <I18nextProvider i18n={I18N_INSTANCES.pl}>
      <SheetHost>
        <Text>Screen content</Text>
        <ModalSheet isOpen={isOpen} title="Dodaj bon" onClose={jest.fn()}>
          <Text>Sheet content</Text>
        </ModalSheet>
      </SheetHost>
    </I18nextProvider>
  );
}

async function openSheet() {
  render(<SheetScreen isOpen />);
  await advanceClock(FRAME_DURATION_MS);
}

async function closeSheet() {
  screen.rerender(<SheetScreen isOpen={false} />);
  await advanceClock(FRAME_DURATION_MS);
}

function listAncestorValues(text, propName) {
  const values = [];
  let element = screen.getByText(text, { includeHiddenElements: true });
  for (; element; element = element.parent) values.push(element.props[propName]);
  return values;
}

test('removes a sheet that is closed before its opening animation starts', async () => {
  await openSheet();

  await closeSheet();

  expect(screen.queryByText('Sheet content')).toBeNull();
});

test('confines VoiceOver to the sheet', async () => {
  await openSheet();

  expect(listAncestorValues('Sheet content', 'accessibilityViewIsModal')).toContain(true);
});

test('hides the screen from TalkBack', async () => {
  await openSheet();

  expect(listAncestorValues('Screen content', 'importantForAccessibility')).toContain(
    'no-hide-descendants',
  );
});

test('returns the screen to screen readers after the sheet closes', async () => {
  await openSheet();

  await closeSheet();

  expect(screen.getByText('Screen content')).toBeVisible();
});

test("exposes none of the library's English labels", async () => {
  await openSheet();

  expect(screen.queryAllByLabelText(/bottom sheet/i)).toHaveLength(0);
});

test('announces the title', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await openSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Dodaj bon');
});
