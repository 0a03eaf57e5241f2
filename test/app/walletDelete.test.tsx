import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { swipeLeft } from '@/test/support/actions/swipeLeft';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { createCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';
import { launchApp, renderApp } from '@/test/support/renderApp';

function queryCard(storeName) {
  return screen.queryByRole('button', { name: new RegExp(`^${storeName},`) });
}

test('keeps the coupon after a short swipe', async () => {
  await renderApp({ coupons: [createCoupon()] });

  await swipeLeft(queryCard('Lidl'), 60);

  expect(queryCard('Lidl')).toBeOnTheScreen();
});

test('keeps the coupon when the app is killed before the delete commits', async () => {
  const services = await renderApp({ coupons: [createCoupon()] });
  await swipeLeft(queryCard('Lidl'));
  await advanceClock(4000);

  screen.unmount();
  jest.clearAllTimers();
  await launchApp(services);

  expect(queryCard('Lidl')).toBeOnTheScreen();
});

test('undoes one of two quick swipes', async () => {
  const { storage } = await renderApp({
    coupons: [createCoupon(), createCoupon({ networkId: 'aldi' })],
  });
  await swipeLeft(queryCard('Lidl'));
  await swipeLeft(queryCard('Aldi'));

  fireEvent.press(screen.getByHintText('Deleted Lidl coupon of 3.50 zł'));
  await advanceClock(5000);

  expect((await readStoredState(storage)).coupons).toMatchObject([{ networkId: 'lidl' }]);
});

test('deletes through the accessibility action', async () => {
  await renderApp({ coupons: [createCoupon()] });

  fireEvent(queryCard('Lidl'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(queryCard('Lidl')).toBeNull();
});

test('announces the delete to screen readers', async () => {
  await renderApp({ coupons: [createCoupon({ networkId: 'netto' })] });

  await swipeLeft(queryCard('Netto'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Deleted Netto coupon of 3.50\u00A0zł',
  );
});
