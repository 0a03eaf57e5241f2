import { screen } from '@testing-library/react-native';

import {
  getMapView,
  getRowLabels,
  pickLodz,
  relaunchOnMapTab,
  renderMapTab,
  setPosition,
} from '@/test/support/actions/mapTab';
import { advanceClock, changeAppState } from '@/test/support/actions/systemEvents';
import { enterText, pressButton } from '@/test/support/actions/userActions';

const NEAR_LODZ = { lat: expect.closeTo(51.77, 1), lon: expect.closeTo(19.47, 1) };

async function renderLodzWithoutLocation() {
  const services = await renderMapTab({ permissionStatus: 'denied' });
  await pressButton('Choose a city');
  await pickLodz();
  return services;
}

test('explains the use of the location before the system prompt', async () => {
  const { locationSource } = await renderMapTab({ permissionStatus: 'undetermined' });

  expect(screen.getByText(/rounded to about 100 m/)).toBeOnTheScreen();
  expect(locationSource.permission.promptCount).toBe(0);
});

test('lists results once the system prompt is accepted', async () => {
  await renderMapTab({ permissionStatus: 'undetermined' });

  await pressButton('Use my location');

  expect(getRowLabels()).toHaveLength(8);
});

test('offers the system settings once the system prompt is refused', async () => {
  const services = await renderMapTab({ permissionStatus: 'undetermined' });
  services.locationSource.permission.promptResult = 'denied';

  await pressButton('Use my location');
  await pressButton('Open settings');

  expect(services.operatingSystem.openAppSettings).toHaveBeenCalledTimes(1);
});

test('uses a permission that was granted in the system settings', async () => {
  const { locationSource } = await renderMapTab({ permissionStatus: 'denied' });

  await changeAppState('background');
  locationSource.permission.status = 'granted';
  await changeAppState('active');

  expect(getRowLabels()).toHaveLength(8);
});

test.each([
  ['disabled', 'Location is turned off'],
  ['unavailable', 'Couldn’t find your location'],
])('names the cause when the position is %s', async (status, expectedTitle) => {
  await renderMapTab({ locationSource: { positionResult: { status } } });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('accepts a city while the position is still being read', async () => {
  await renderMapTab({ locationSource: { getPosition: () => new Promise(() => undefined) } });
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

  await pressButton('Choose a city');
  await pickLodz();

  expect(getRowLabels()).toHaveLength(8);
});

test('centres the map and the query on the chosen city', async () => {
  const { machineSource } = await renderLodzWithoutLocation();

  expect(getMapView().props.cameraTarget.center).toEqual(NEAR_LODZ);
  expect(machineSource.queriedCenters).toEqual([NEAR_LODZ]);
});

test('hides the distances and the position marker for a city', async () => {
  await renderLodzWithoutLocation();

  expect(getRowLabels()[0]).toMatch(/^Lidl, Przykładowa 4/);
  expect(getMapView().props.userPosition).toBeNull();
});

test('remembers the city after a relaunch', async () => {
  const services = await renderLodzWithoutLocation();

  await relaunchOnMapTab(services);

  expect(screen.getByRole('heading', { name: 'Łódź' })).toBeOnTheScreen();
});

test('prefers the position to a city remembered from an earlier launch', async () => {
  const services = await renderLodzWithoutLocation();
  services.locationSource.permission.status = 'granted';

  await relaunchOnMapTab(services);

  expect(screen.getByRole('heading', { name: 'Within 5 km' })).toBeOnTheScreen();
});

test('returns from a city to the position with the location button', async () => {
  const { locationSource } = await renderMapTab();
  await pressButton('Search in a city');
  await pickLodz();

  await pressButton('Show my location');

  const { position } = locationSource.positionResult;
  expect(getMapView().props).toMatchObject({
    userPosition: position,
    cameraTarget: { center: position },
  });
});

test('says why the location button cannot leave the city', async () => {
  await renderLodzWithoutLocation();

  await pressButton('Show my location');

  expect(screen.getByText('No access to your location')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Łódź' })).toBeOnTheScreen();
});

test('says what to do when no city matches', async () => {
  await renderMapTab({ permissionStatus: 'denied' });
  await pressButton('Choose a city');

  await enterText('City or town', 'xyz');

  expect(screen.getByText(/^No such town/)).toBeOnTheScreen();
});

test('moves the position marker but not the camera after a short walk', async () => {
  const services = await renderMapTab();
  const { cameraTarget } = getMapView().props;

  setPosition(services, { lat: 50.064, lon: 19.937 });
  await advanceClock(60_000);

  expect(getMapView().props.userPosition).toEqual({ lat: 50.064, lon: 19.937 });
  expect(getMapView().props.cameraTarget).toBe(cameraTarget);
});

test('keeps the position when the signal is lost while the tab is open', async () => {
  const { locationSource } = await renderMapTab();
  const { position } = locationSource.positionResult;

  locationSource.positionResult = { status: 'unavailable' };
  await advanceClock(60_000);

  expect(getMapView().props.userPosition).toEqual(position);
});
