import { test } from '@/e2e/support/fixtures';

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

for (const scenarioName of ['sample', 'extreme']) {
  test(`captures the ${scenarioName} stats`, async ({
    page,
    t,
    launchScenario,
    openTab,
    saveScreenshot,
  }) => {
    await launchScenario(scenarioName);
    await openTab('Stats');
    await saveScreenshot(`stats-${scenarioName}-totals`);
    await scrollToHeading(page, t('badges.title'));
    await saveScreenshot(`stats-${scenarioName}-badges`);
    await scrollToHeading(page, t('stats.history.title'));
    await saveScreenshot(`stats-${scenarioName}-history`);

    await page
      .getByRole('radio', { name: /^\d{4}$/ })
      .last()
      .click();
    await page.getByRole('radio', { name: /zł$/ }).nth(10).click();
    await saveScreenshot(`stats-${scenarioName}-year`);

    await page.getByRole('button', { name: t('badges.items.fiftyCoupons.title') }).click();
    await saveScreenshot(`stats-${scenarioName}-badge-sheet`);
  });
}

test('captures the empty stats', async ({ page, t, launchScenario, openTab, saveScreenshot }) => {
  await launchScenario('empty');
  await openTab('Stats');
  await saveScreenshot('stats-empty');
  await scrollToHeading(page, t('badges.title'));
  await saveScreenshot('stats-empty-badges');
});

test('captures the first redemption', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('empty');
  await pressButton(t('common.addMenu.title'));
  await pressButton(t('common.addMenu.manual'));
  await page.getByRole('radio', { name: 'Lidl' }).click();
  await page.getByLabel(t('couponForm.amount')).fill('5');
  await pressButton(t('common.save'));
  await pressButton(/^Lidl/);
  await pressButton(t('couponDetail.markRedeemed'));
  await pressButton(t('common.back'));
  await saveScreenshot('stats-first-celebration');

  await page.getByText(t('badges.celebration')).waitFor({ state: 'detached' });
  await openTab('Stats');
  await saveScreenshot('stats-first-totals');
});
