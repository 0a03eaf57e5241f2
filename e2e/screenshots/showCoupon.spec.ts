import { test as baseTest } from '@/e2e/support/fixtures';
import { openWalletCoupon } from '@/e2e/support/openWalletCoupon';

const test = baseTest.extend({
  /** Captures Coupon detail, Till view and Share card of one coupon, and returns to the Wallet. */
  captureCouponScreens: ({ page, t, pressButton, saveScreenshot }, provideFixture) =>
    provideFixture(async (stateName, labelPattern) => {
      await openWalletCoupon(page, labelPattern);
      await saveScreenshot(`detail-${stateName}`);
      await pressButton(t('couponDetail.showAtTill'));
      await saveScreenshot(`till-${stateName}`);
      await pressButton(t('common.close'));
      await pressButton(t('couponDetail.shareCard'));
      await saveScreenshot(`share-${stateName}`);
      await pressButton(t('common.back'));
      await pressButton(t('common.back'));
    }),
});

test('captures each format and status', async ({
  page,
  t,
  launchScenario,
  captureCouponScreens,
}) => {
  await launchScenario('sample');
  await captureCouponScreens('code128', 'Lidl, 3.50');
  await captureCouponScreens('qr', 'Żabka');
  await captureCouponScreens('no-code', 'Dino');
  await page.getByRole('radio', { name: t('wallet.filters.expired') }).click();
  await captureCouponScreens('expired', 'Aldi');
  await page.getByRole('radio', { name: t('wallet.filters.redeemed') }).click();
  await captureCouponScreens('redeemed', 'Netto');
});

test('captures the longest codes', async ({ t, launchScenario, captureCouponScreens }) => {
  await launchScenario('extreme');
  await captureCouponScreens('too-long', `Spółdzielnia.*${t('common.status.today')}`);
  await captureCouponScreens('long-qr', `Spółdzielnia.* ${t('common.dayCount', { count: 2 })}`);
  await captureCouponScreens('long-code128', 'Spółdzielnia.* 0.01');
});

test('captures the scanner help and a redemption', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('denied');
  await openWalletCoupon(page, 'Lidl, 14.50');
  await page
    .getByRole('button', { name: t('common.delete') })
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot('detail-reminders-off');
  await pressButton(t('couponDetail.showAtTill'));
  await pressButton(t('till.rotate'));
  await saveScreenshot('till-rotated');
  await pressButton(t('till.rotate'));
  await pressButton(t('till.help.title'));
  await saveScreenshot('till-help');
  await pressButton(t('till.help.enlargeDigits'));
  await pressButton(t('till.redeem'));
  await page.getByRole('button', { name: t('till.undoPrevious') }).waitFor();
  await saveScreenshot('till-large-digits');
  await pressButton(t('till.nextPage'));
  await saveScreenshot('till-confirmation');
  await pressButton(t('till.previousPage'));
  await pressButton(t('till.redeem'));
  await saveScreenshot('till-done');
});

test('captures a coupon that was deleted while its screen was open', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('sample');
  await openWalletCoupon(page, 'Lidl, 3.50');
  await pressButton(t('couponDetail.showAtTill'));
  await page.evaluate(() => window.kapselServices.notifier.pressReminder('sample-0'));
  await pressButton(t('common.delete'));
  await page.getByRole('heading', { name: t('couponDetail.missing.title') }).waitFor();
  await saveScreenshot('detail-missing');
});

test('saves the shared image', async ({ page, t, launchScenario, pressButton }, { project }) => {
  await launchScenario('sample');
  await openWalletCoupon(page, 'Biedronka');
  await pressButton(t('couponDetail.shareCard'));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(t('shareCard.send')),
  ]);
  await download.saveAs(`output/${project.name}/share-image.png`);
});
