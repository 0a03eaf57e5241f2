import { test } from '@/e2e/support/fixtures';

test('captures the error boundary', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('empty');
  await page.evaluate(() => {
    window.kapselServices.camera.ScannerView = () => {
      throw new Error('ScannerView failed to render');
    };
  });

  await pressButton(t('common.addMenu.scan'));

  await page.getByRole('heading', { name: t('common.crash.title') }).waitFor();
  await saveScreenshot('crash');
});

test('captures a failure of the photo picker', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('empty');
  await page.evaluate(() => {
    window.kapselServices.photoReader.pickPhoto = () => Promise.reject(new Error('ENOSPC'));
  });

  await pressButton(t('common.addMenu.title'));
  await pressButton(t('common.addMenu.photo'));
  await pressButton(t('capture.photo.pick'));

  await page.getByText(t('capture.photo.unavailable')).waitFor();
  await saveScreenshot('photo-unavailable');
});
