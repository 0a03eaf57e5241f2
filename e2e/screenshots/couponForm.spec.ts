import { test } from '@/e2e/support/fixtures';

test('captures the form after a scan', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('empty');
  await pressButton(t('common.addMenu.scan'));
  await pressButton('Biedronka');
  await saveScreenshot('form-scanned-biedronka');
  await pressButton(t('couponForm.saveAndScanNext'));
  await saveScreenshot('form-scan-next');
  await pressButton('Lidl');
  await saveScreenshot('form-scanned-lidl');
  await page.getByRole('button', { name: t('couponForm.issueDate') }).click();
  await page.getByRole('textbox', { name: t('couponForm.issueDate') }).fill('2026-05-12');
  await pressButton(t('common.done'));
  await page.getByText(t('couponForm.expiryPassed')).scrollIntoViewIfNeeded();
  await saveScreenshot('form-expiry-passed');
  await pressButton(t('common.back'));
  await saveScreenshot('form-discard');
});

test('captures manual entry and its errors', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  const codeInput = page.getByRole('textbox', { name: t('couponForm.code') });
  await launchScenario('empty');
  await pressButton(t('common.addMenu.title'));
  await pressButton(t('common.addMenu.manual'));
  await saveScreenshot('form-empty');
  await codeInput.fill('2000000003505');
  await page.getByLabel(t('couponForm.notes')).fill('Puszki po meczu');
  await pressButton(t('common.save'));
  await saveScreenshot('form-errors');
  await page.getByRole('radio', { name: t('couponForm.otherStore') }).click();
  await saveScreenshot('form-other-store');
  await page.getByRole('radio', { name: 'Kaufland' }).click();
  await page.getByLabel(t('couponForm.amount')).fill('3,5');
  await pressButton(t('common.save'));
  await saveScreenshot('form-code-error');
  await pressButton(t('couponForm.scanCode'));
  await saveScreenshot('form-scan-code');
  await pressButton('Biedronka');
  await saveScreenshot('form-code-scanned');
});

test('captures the edit form of an extreme coupon', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('extreme');
  await page
    .getByRole('button', { name: /^Spółdzielnia/ })
    .first()
    .click();
  await pressButton(t('couponDetail.edit'));
  await saveScreenshot('form-edit-extreme');
  await page.getByText(/\/500$/).scrollIntoViewIfNeeded();
  await saveScreenshot('form-edit-extreme-end');
});
