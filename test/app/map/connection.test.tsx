import { screen } from '@testing-library/react-native';

import {
  getRowLabels,
  relaunchOnMapTab,
  renderMapTab,
  reopenMapTab,
  setPosition,
  WARSAW,
} from '@/test/support/actions/mapTab';
import { advanceClock, changeAppState } from '@/test/support/actions/systemEvents';
import { openTab, pressButton } from '@/test/support/actions/userActions';

async function renderOutdatedCache(outcome) {
  const services = await renderMapTab();
  services.machineSource.outcome = outcome;
  jest.setSystemTime(new Date(2027, 0, 12, 9));
  await relaunchOnMapTab(services);
  return services;
}

test('shows progress until a slow query times out', async () => {
  await renderMapTab({ machineSource: { outcome: 'timeout' } });
  expect(screen.getByText('Looking for machines…')).toBeOnTheScreen();

  await advanceClock(10_000);

  expect(screen.getByText('Map needs a connection.')).toBeOnTheScreen();
});

test('says so when nothing is within 5 km', async () => {
  await renderMapTab({ machineSource: { recordCount: 0 } });

  expect(screen.getByRole('heading', { name: 'Nothing within 5 km' })).toBeOnTheScreen();
});

test('loads the results on Try again', async () => {
  const { machineSource } = await renderMapTab({ isOffline: true });
  machineSource.outcome = 'success';

  await pressButton('Try again');

  expect(getRowLabels()).toHaveLength(8);
});

test('never repeats a failed query by itself', async () => {
  const { machineSource } = await renderMapTab({ isOffline: true });

  await advanceClock(300_000);

  expect(machineSource.queriedCenters).toHaveLength(1);
});

test('disables Try again for 30 seconds after a refusal', async () => {
  await renderMapTab({ machineSource: { outcome: 'refused' } });

  await advanceClock(29_999);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  await advanceClock(1);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('does not query when the tab is reopened just after a refusal', async () => {
  const { machineSource } = await renderMapTab({ machineSource: { outcome: 'refused' } });

  await reopenMapTab();

  expect(machineSource.queriedCenters).toHaveLength(1);
});

test('shows the time of results that were fetched today', async () => {
  await renderMapTab();

  expect(screen.getByText('from today, 12:00')).toBeOnTheScreen();
});

test('shows cached results with their date when offline', async () => {
  await renderOutdatedCache('unreachable');

  expect(screen.getByText('No connection. Showing saved results.')).toBeOnTheScreen();
  expect(screen.getByText('from 09.01.2027')).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(8);
});

test('refreshes cached results on Retry', async () => {
  const { machineSource } = await renderOutdatedCache('unreachable');
  machineSource.outcome = 'success';

  await pressButton('Retry');

  expect(screen.getByText('from today, 09:00')).toBeOnTheScreen();
});

test('shows cached results while they refresh', async () => {
  await renderOutdatedCache('timeout');

  expect(screen.getByText('updating…')).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(8);
});

test('labels cached results from another area and shows their real distance', async () => {
  const services = await renderMapTab();
  services.machineSource.outcome = 'unreachable';

  setPosition(services, WARSAW);
  await reopenMapTab();

  expect(screen.getByText(/These results are from another area/)).toBeOnTheScreen();
  expect(getRowLabels()[0]).toContain('249\u00A0km');
});

test('shows cached results when neither a position nor a city is known', async () => {
  const services = await renderMapTab();
  services.locationSource.positionResult = { status: 'unavailable' };

  await relaunchOnMapTab(services);

  expect(screen.getByText(/^Your location is unknown/)).toBeOnTheScreen();
  expect(getRowLabels()[0]).toMatch(/^Lidl, Przykładowa 4/);
});

test('queries again when the user moves while the tab is open', async () => {
  const services = await renderMapTab();

  setPosition(services, WARSAW);
  await advanceClock(60_000);

  expect(services.machineSource.queriedCenters).toEqual([{ lat: 50.062, lon: 19.937 }, WARSAW]);
});

test.each([
  ['on another tab', () => openTab('Wallet')],
  ['in the background', () => changeAppState('background')],
])('stops reading the position %s', async (_, hideMapTab) => {
  const { locationSource } = await renderMapTab();
  const getPosition = jest.spyOn(locationSource, 'getPosition');

  await hideMapTab();
  await advanceClock(120_000);

  expect(getPosition).not.toHaveBeenCalled();
});
