import { test as baseTest } from '@/e2e/support/fixtures';
import { openWalletCoupon } from '@/e2e/support/openWalletCoupon';

const LONGEST_STORE_NAME = 'Spółdzielnia';

const test = baseTest.extend({
  /** Captures Coupon detail, Till view and Share card of one coupon, and returns to the Wallet. */
  captureCouponScreens: ({ page, t, pressButton, saveScreenshot }, provideFixture) =>
    provideFixture(async (stateName, storeName, cardIndex) => {
      await openWalletCoupon(page, storeName, cardIndex);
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
  await captureCouponScreens('code128', 'Lidl');
  await captureCouponScreens('qr', 'Żabka');
  await captureCouponScreens('no-code', 'Dino');
  await page.getByRole('radio', { name: t('wallet.filters.expired') }).click();
  await captureCouponScreens('expired', 'Aldi');
  await page.getByRole('radio', { name: t('wallet.filters.redeemed') }).click();
  await captureCouponScreens('redeemed', 'Lidl');
});

test('captures the longest codes', async ({ launchScenario, captureCouponScreens }) => {
  await launchScenario('extreme');
  await captureCouponScreens('too-long', LONGEST_STORE_NAME, 0);
  await captureCouponScreens('long-qr', LONGEST_STORE_NAME, 1);
});

test('captures a code that needs the longer side of the screen', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('extreme');
  await openWalletCoupon(page, LONGEST_STORE_NAME, 1);
  await pressButton(t('couponDetail.showAtTill'));
  await pressButton(t('till.nextPage'));
  await saveScreenshot('till-long-code128');
});

test('captures the scanner help and a redemption', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('denied');
  await openWalletCoupon(page, 'Lidl', 1);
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
  await pressButton(t('till.redeem'));
  await saveScreenshot('till-confirmed');
});
