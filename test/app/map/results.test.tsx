import { fireEvent, screen } from '@testing-library/react-native';

import { getMapView, getRowLabels, renderMapTab } from '@/test/support/actions/mapTab';
import { advanceClock, pressAndroidBack } from '@/test/support/actions/systemEvents';
import { openTab, pressButton, selectOption } from '@/test/support/actions/userActions';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

function findMarker(name) {
  return getMapView().props.machines.find((machine) => machine.name === name);
}

test('uses neither the location, the network nor the map view before the tab opens', async () => {
  const { locationSource, machineSource } = await renderApp();
  const getPosition = jest.spyOn(locationSource, 'getPosition');

  await advanceClock(120_000);

  expect(getPosition).not.toHaveBeenCalled();
  expect(machineSource.queriedCenters).toEqual([]);
  expect(screen.queryByTestId('machine-map', { includeHiddenElements: true })).toBeNull();
});

test('lists the results by distance with their address, kind and opening hours', async () => {
  await renderMapTab({ machineSource: { recordCount: 6 } });

  expect(getRowLabels()).toEqual([
    'Lidl, 850\u00A0m, Przykładowa 4, Return machine, Open now, Mo-Sa 06:00-22:00',
    'Biedronka, 1.5\u00A0km, Wzorcowa 5, Store – machine not confirmed, Open now, Mo-Sa 06:00-23:30',
    'Delikatesy Pod Kapslem, 2.2\u00A0km, Kaucyjna 6, Store – machine not confirmed, Closed, Mo-Fr 07:00-19:00',
    'Butelkomat, 2.8\u00A0km, Aleja Zwrotna 7, Return machine, Open now, 24/7',
    'Carrefour Market, 3.5\u00A0km, Butelkowa 8, Store – machine not confirmed, od świtu do zmierzchu',
    'Return point, 4.2\u00A0km, Return machine',
  ]);
});

test('marks a row closed at its closing time while the tab stays open', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 21, 59, 30));
  await renderMapTab();
  expect(getRowLabels()[0]).toContain('Open now');

  await advanceClock(30_000);

  expect(getRowLabels()[0]).toContain('Closed');
});

test('shows the total of the active coupons on the rows of that chain only', async () => {
  await renderMapTab({
    coupons: [createCoupon(), createCoupon({ amountGrosze: 500 }), createRedeemedCoupon()],
  });

  expect(getRowLabels().filter((label) => label.includes('Your coupons'))).toEqual([
    expect.stringMatching(/^Lidl.*Your coupons: 8\.50\szł$/),
  ]);
});

test('matches a hand-typed store to a supermarket of that name', async () => {
  await renderMapTab({
    coupons: [createCoupon({ networkId: 'other', customStore: 'delikatesy pod kapslem' })],
  });

  expect(getRowLabels()[2]).toMatch(/^Delikatesy.*Your coupons: 3\.50\szł$/);
});

test('filters both the list and the markers to confirmed machines', async () => {
  await renderMapTab();

  await selectOption('Machines only (3)');

  expect(getRowLabels()).toEqual(Array(3).fill(expect.stringContaining('Return machine')));
  expect(getMapView().props.machines.map(({ kind }) => kind)).toEqual(Array(3).fill('machine'));
});

test('centres the map on a pressed row', async () => {
  await renderMapTab();
  const { osmId, lat, lon } = findMarker('Biedronka');

  await pressButton(/^Biedronka/);

  expect(getMapView().props).toMatchObject({
    selectedOsmId: osmId,
    cameraTarget: { center: { lat, lon } },
  });
});

test('selects the row of a pressed marker, also one far down a list of 150', async () => {
  await renderMapTab({ machineSource: { recordCount: 150 } });

  fireEvent(getMapView(), 'markerPress', 'node/149');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(/Aleja Zwrotna 152/);
});

test('hands the coordinates of a row to the navigation app', async () => {
  const { operatingSystem } = await renderMapTab();
  const { lat, lon } = findMarker('Biedronka');

  await pressButton(/^Navigate to Biedronka/);

  expect(operatingSystem.openNavigationApp).toHaveBeenCalledWith({ lat, lon });
});

test('says so when no navigation app is installed', async () => {
  const { operatingSystem } = await renderMapTab();
  operatingSystem.openNavigationApp.mockRejectedValue(new Error('No activity handles geo:'));

  await pressButton(/^Navigate to Lidl/);

  expect(screen.getByText('No navigation app was found on this phone.')).toBeOnTheScreen();
});

test('expands the list with a button', async () => {
  await renderMapTab();

  await pressButton('Expand the list');

  expect(screen.getByRole('button', { name: 'Collapse the list' })).toBeOnTheScreen();
});

test('collapses an expanded list on Android Back', async () => {
  await renderMapTab();
  await pressButton('Expand the list');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Expand the list' })).toBeOnTheScreen();
});

test('keeps the list when the map view fails to load', async () => {
  await renderMapTab();

  fireEvent(getMapView(), 'loadError');

  expect(screen.getByText(/^The map couldn’t be shown/)).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(8);
});

test('keeps the list when the map view throws', async () => {
  const services = await renderApp();
  services.MachineMapView = () => {
    throw new Error('The native view is not linked');
  };
  // React logs every error that a boundary catches.
  console.error.mockImplementationOnce(() => undefined);

  await openTab('Map');

  expect(screen.getByText(/^The map couldn’t be shown/)).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(8);
});

test('mounts a failed map view again on Retry', async () => {
  await renderMapTab();
  fireEvent(getMapView(), 'loadError');

  await pressButton('Retry');

  expect(getMapView()).toBeOnTheScreen();
});
