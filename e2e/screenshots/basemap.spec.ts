import { test } from '@/e2e/support/fixtures';
import { waitForMapIdle } from '@/e2e/support/waitForMapIdle';

const AREAS = [
  { name: 'coast', position: { lat: 54.442, lon: 18.56 }, recordCount: 24 },
  { name: 'small-town', position: { lat: 49.891, lon: 19.48 }, recordCount: 6 },
  { name: 'warsaw', position: { lat: 52.218, lon: 21.0 }, recordCount: 150 },
];

/** Zoom levels between each view and the previous one. */
const ZOOM_OUT_STEPS = { suburbs: 2, region: 1, voivodeship: 1 };

test('captures the basemap of the country and of several search areas', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveScreenshot,
}) => {
  async function captureMap(viewName) {
    await waitForMapIdle(page);
    await saveScreenshot(`basemap-${viewName}`);
  }

  await launchScenario('empty');
  await openTab('Map');
  await captureMap('country');

  await pressButton(t('map.allowLocation'));
  await waitForMapIdle(page);
  for (const area of AREAS) {
    await page.evaluate(({ position, recordCount }) => {
      window.kapselServices.locationSource.positionResult = { status: 'found', position };
      window.kapselServices.machineSource.recordCount = recordCount;
    }, area);
    await pressButton(t('map.showMyLocation'));
    await captureMap(area.name);
  }

  const { width, height } = page.viewportSize();
  await page.mouse.click(width * 0.38, height * 0.28);
  await captureMap('selected-marker');

  for (const [viewName, stepCount] of Object.entries(ZOOM_OUT_STEPS)) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await page.locator('canvas').press('-');
      await waitForMapIdle(page);
    }
    await captureMap(viewName);
  }
});
