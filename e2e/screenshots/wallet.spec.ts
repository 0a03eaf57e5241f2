import { test } from '@/e2e/support/fixtures';
import { startLeftSwipe } from '@/e2e/support/swipeLeft';

for (const scenarioName of ['sample', 'empty', 'extreme']) {
  test(`captures each filter of the ${scenarioName} wallet`, async ({
    page,
    t,
    launchScenario,
    saveScreenshot,
  }) => {
    await launchScenario(scenarioName);
    for (const status of ['active', 'expired', 'redeemed']) {
      await page.getByRole('radio', { name: t(`wallet.filters.${status}`) }).click();
      await saveScreenshot(`wallet-${scenarioName}-${status}`);
    }
  });
}

test('captures the add menu', async ({ t, launchScenario, pressButton, saveScreenshot }) => {
  await launchScenario('denied');
  await saveScreenshot('wallet-reminders-off');
  await pressButton(t('common.addMenu.title'));
  await saveScreenshot('wallet-add-menu');
});

test('captures a delete that cannot be saved', async ({
  page,
  t,
  launchScenario,
  saveScreenshot,
}) => {
  await launchScenario('storage-full');
  // This capture applies the font scale, which would cancel a swipe in progress.
  await saveScreenshot('wallet-before-swipe');
  await startLeftSwipe(page.getByRole('button', { name: /^Lidl/ }).first(), 140);
  await saveScreenshot('wallet-swipe');
  await page.mouse.up();
  await saveScreenshot('wallet-undo');
  await page.getByText(t('common.saveFailure.message')).waitFor();
  await saveScreenshot('wallet-save-failure');
});
