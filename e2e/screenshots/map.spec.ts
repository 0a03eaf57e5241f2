import { test as baseTest } from '@/e2e/support/fixtures';
import { waitForMapIdle } from '@/e2e/support/waitForMapIdle';

const test = baseTest.extend({
  saveMapScreenshot: ({ page, saveScreenshot }, provideFixture) =>
    provideFixture(async (fileName) => {
      await waitForMapIdle(page);
      await saveScreenshot(fileName);
    }),
});

function configureService(page, serviceName, fields) {
  return page.evaluate(
    ([name, values]) => void Object.assign(window.kapselServices[name], values),
    [serviceName, fields],
  );
}

function setPosition(page, position) {
  return configureService(page, 'locationSource', {
    positionResult: { status: 'found', position },
  });
}

test('captures the results and their cached states', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveMapScreenshot,
}) => {
  await launchScenario('sample');
  await openTab('Map');
  await saveMapScreenshot('map-results');
  await pressButton(t('map.sheet.expand'));
  await saveMapScreenshot('map-expanded');
  await page.getByRole('button', { name: /^Aldi, 4/ }).click();
  await saveMapScreenshot('map-selected');

  await configureService(page, 'machineSource', { outcome: 'unreachable' });
  await setPosition(page, { lat: 50.075, lon: 19.95 });
  await pressButton(t('map.showMyLocation'));
  await saveMapScreenshot('map-cached');
  await setPosition(page, { lat: 52.23, lon: 21.012 });
  await pressButton(t('map.showMyLocation'));
  await saveMapScreenshot('map-other-area');
  await configureService(page, 'locationSource', { positionResult: { status: 'disabled' } });
  await pressButton(t('map.showMyLocation'));
  await saveMapScreenshot('map-cached-without-location');
});

test('captures each state without results', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveMapScreenshot,
}) => {
  await launchScenario('empty');
  await openTab('Map');
  await saveMapScreenshot('map-location-explanation');
  await configureService(page, 'locationSource', { positionResult: { status: 'disabled' } });
  await pressButton(t('map.allowLocation'));
  await saveMapScreenshot('map-location-off');
  await configureService(page, 'locationSource', { positionResult: { status: 'unavailable' } });
  await pressButton(t('common.retry'));
  await saveMapScreenshot('map-location-timeout');

  await setPosition(page, { lat: 49.21, lon: 22.33 });
  await configureService(page, 'machineSource', { outcome: 'timeout' });
  await pressButton(t('common.retry'));
  await saveMapScreenshot('map-loading');
  await page.getByText(t('map.status.unreachable.description')).waitFor();
  await saveMapScreenshot('map-offline');
  await configureService(page, 'machineSource', { outcome: 'success', recordCount: 0 });
  await pressButton(t('common.retry'));
  await saveMapScreenshot('map-empty');
  await configureService(page, 'machineSource', { outcome: 'refused' });
  await setPosition(page, { lat: 52.23, lon: 21.012 });
  await pressButton(t('map.showMyLocation'));
  await saveMapScreenshot('map-refused');
});

test('captures the city picker', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveMapScreenshot,
}) => {
  await launchScenario('denied');
  await openTab('Map');
  await saveMapScreenshot('map-location-denied');
  await pressButton(t('map.cityPicker.title'));
  await saveMapScreenshot('map-city-picker');
  await page.getByLabel(t('map.cityPicker.label')).fill('xyz');
  await saveMapScreenshot('map-city-no-match');
  await page.getByLabel(t('map.cityPicker.label')).fill('lodz');
  await saveMapScreenshot('map-city-search');
  await pressButton('Łódź, łódzkie');
  await saveMapScreenshot('map-city');
});

test('captures 150 results with the longest text and totals', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveMapScreenshot,
}) => {
  await launchScenario('extreme');
  await page.evaluate(() => {
    const { machineSource } = window.kapselServices;
    const { fetchMachines } = machineSource;
    machineSource.recordCount = 150;
    machineSource.fetchMachines = async (center) => {
      const result = await fetchMachines(center);
      Object.assign(result.machines.at(-2), {
        name: 'Carrefour Hipermarket <b>Galeria Konstantynopolitańczykowianeczka</b>',
        address: 'Aleja Generała Tadeusza Bora-Komorowskiego 141A/12',
        openingHours: 'Mo-Th 06:00-22:00; Fr-Sa 06:00-23:00; Su 09:00-20:00; PH off',
      });
      return result;
    };
  });
  await openTab('Map');
  await saveMapScreenshot('map-extreme');
  await pressButton(t('map.sheet.expand'));
  await saveMapScreenshot('map-extreme-expanded');
});

test('captures a failed map view and a filter without matches', async ({
  page,
  t,
  launchScenario,
  openTab,
  saveScreenshot,
}) => {
  await launchScenario('sample');
  await page.evaluate(() => {
    const services = window.kapselServices;
    const { fetchMachines } = services.machineSource;
    services.MachineMapView = ({ onLoadError }) => void setTimeout(onLoadError);
    services.machineSource.fetchMachines = async (center) => {
      const { machines } = await fetchMachines(center);
      return { status: 'success', machines: machines.filter(({ kind }) => kind === 'store') };
    };
  });
  await openTab('Map');
  await saveScreenshot('map-view-failure');
  await page.getByRole('radio', { name: t('map.filter.confirmed', { total: 0 }) }).click();
  await saveScreenshot('map-filter-empty');
});
