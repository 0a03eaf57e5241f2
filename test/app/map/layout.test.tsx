import { fireEvent, screen } from '@testing-library/react-native';

import { getMapView, renderMapTab } from '@/test/support/actions/mapTab';

function setPanelHeight(height) {
  const heading = screen.getByRole('heading', { name: 'Find machines near you' });
  fireEvent(heading, 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(async () => {
  await renderMapTab({ permissionStatus: 'undetermined' });
  setPanelHeight(300);
});

test('the bottom inset of the map follows the height of the status panel', () => {
  const { contentInsets } = getMapView().props;

  setPanelHeight(420);

  expect(getMapView().props.contentInsets.bottom).toBe(contentInsets.bottom + 120);
});

test('the camera fits its target again when the status panel grows', () => {
  const { cameraTarget } = getMapView().props;

  setPanelHeight(420);

  expect(getMapView().props.cameraTarget).not.toBe(cameraTarget);
});
