import { test } from '@/e2e/support/fixtures';

test('captures the scanner', async ({ page, t, launchScenario, pressButton, saveScreenshot }) => {
  await launchScenario('extreme');
  await page.evaluate(() => {
    Object.assign(window.kapselServices.camera.barcodeFactories, {
      QR: () => ({ code: 'x'.repeat(201), format: 'QR', hasLeadingFnc1: false }),
      Lidl: () => ({ code: 'KAPSEL-X1Y'.repeat(20), format: 'CODE128', hasLeadingFnc1: false }),
    });
  });
  await pressButton(t('common.addMenu.title'));
  await pressButton(t('common.addMenu.scan'));
  await saveScreenshot('scan');
  await pressButton(t('capture.camera.torchOn'));
  await pressButton('QR');
  await saveScreenshot('scan-unusable-code');
  await pressButton('Lidl');
  await saveScreenshot('scan-duplicate');
});

test('captures an unavailable camera', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('denied');
  await pressButton(t('common.addMenu.title'));
  await pressButton(t('common.addMenu.scan'));
  await saveScreenshot('scan-denied');
  await page.evaluate(() => {
    const { permission } = window.kapselServices.camera;
    Object.assign(permission, { status: 'undetermined', promptResult: 'undetermined' });
  });
  await pressButton(t('common.addMenu.photo'));
  await pressButton(t('capture.photo.take'));
  await saveScreenshot('photo-camera-refused');
  await page.evaluate(() => {
    window.kapselServices.camera.permission.promptResult = 'granted';
    window.kapselServices.camera.hasMountError = true;
  });
  await pressButton(t('capture.camera.allow'));
  await saveScreenshot('photo-camera-failed');
});

test('captures Photo read', async ({ page, t, launchScenario, pressButton, saveScreenshot }) => {
  function configureReader(readDurationMs, textLines) {
    return page.evaluate(
      (options) => void Object.assign(window.kapselServices.photoReader, options),
      { readDurationMs, ...(textLines && { content: { textLines, barcodes: [] } }) },
    );
  }

  await launchScenario('empty');
  await pressButton(t('common.addMenu.title'));
  await pressButton(t('common.addMenu.photo'));
  await saveScreenshot('photo');
  await pressButton(t('capture.photo.take'));
  await saveScreenshot('photo-camera');
  await configureReader(600_000);
  await pressButton(t('capture.photo.shutter'));
  await saveScreenshot('photo-reading');
  await pressButton(t('common.cancel'));
  await configureReader(0);
  await pressButton(t('capture.photo.pick'));
  await saveScreenshot('photo-result-complete');
  await pressButton(t('common.back'));
  await pressButton(t('couponForm.discard.confirm'));

  await pressButton(t('common.addMenu.title'));
  await pressButton(t('common.addMenu.photo'));
  await configureReader(0, []);
  await pressButton(t('capture.photo.pick'));
  await saveScreenshot('photo-unreadable');
  await configureReader(0, ['Kaufland', 'Bon ważny jest 100 dni']);
  await pressButton(t('capture.photo.pick'));
  await saveScreenshot('photo-result-partial');
});

test('captures a code that was read from its digits', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('empty');
  await page.evaluate(() => {
    const { content } = window.kapselServices.photoReader;
    content.textLines.push(content.barcodes.pop().code);
  });
  await pressButton(t('common.addMenu.title'));
  await pressButton(t('common.addMenu.photo'));
  await pressButton(t('capture.photo.pick'));
  await page.getByRole('heading', { name: t('couponForm.title.add') }).waitFor();
  await saveScreenshot('photo-result-unverified-code');
});
