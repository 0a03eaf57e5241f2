import { readFileSync } from 'node:fs';

import { chooseFile } from '@/e2e/support/chooseFile';
import { test } from '@/e2e/support/fixtures';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

test('captures the settings and their sheets', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('sample');
  await openTab('Settings');
  await saveScreenshot('settings-top');

  await pressButton(t('settings.reminders.time'));
  await saveScreenshot('settings-time');
  await pressButton(t('common.close'));

  const depositField = page.getByRole('textbox');
  await pressButton(t('settings.rates.depositPerContainerGrosze.title'));
  await depositField.fill('1');
  await pressButton(t('common.save'));
  await depositField.waitFor({ state: 'detached' });
  await pressButton(t('settings.rates.depositPerContainerGrosze.title'));
  await saveScreenshot('settings-deposit');
  await depositField.fill('0');
  await pressButton(t('common.save'));
  await saveScreenshot('settings-deposit-error');
  await pressButton(t('common.close'));

  await pressButton(t('settings.rates.co2PerContainerGrams.title'));
  await saveScreenshot('settings-co2');
  await pressButton(t('common.close'));

  await pressButton(t('settings.app.language'));
  await saveScreenshot('settings-language');
  await pressButton(t('common.close'));

  await pressButton(t('about.title'));
  await saveScreenshot('about-top');
  await page.getByText(t('about.disclaimer')).scrollIntoViewIfNeeded();
  await saveScreenshot('about-bottom');
});

test('captures missing permissions and the deletion of all data', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('denied');
  await openTab('Settings');
  await saveScreenshot('settings-denied');

  await pressButton(t('settings.deleteAll.button'));
  await saveScreenshot('settings-delete');
  await page.getByRole('textbox').fill(t('settings.deleteAll.word'));
  await saveScreenshot('settings-delete-typed');
  await pressButton(t('settings.deleteAll.confirm'));
  await saveScreenshot('settings-deleted');
});

test('captures the import and a failing export', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('extreme');
  await openTab('Settings');

  const invalidText = BACKUP_TEXT.replace('2000000000015', '2000000000016');
  await chooseFile(page, () => pressButton(t('backup.import.title')), invalidText);
  await page.getByText(t('backup.import.nothingChanged')).waitFor();
  await saveScreenshot('backup-rejected');
  await chooseFile(page, () => pressButton(t('backup.import.pickAnotherFile')), BACKUP_TEXT);
  await page.getByText(t('backup.merge.description')).waitFor();
  await saveScreenshot('backup-preview');
  await pressButton(t('backup.replace.button'));
  await saveScreenshot('backup-result');
  await pressButton(t('common.done'));

  await page.evaluate(() => {
    window.pendingShare = Promise.withResolvers();
    window.kapselServices.fileExchange.shareTextFile = () => window.pendingShare.promise;
  });
  await pressButton(t('backup.export.title'));
  await saveScreenshot('backup-exporting');
  await page.evaluate(() => window.pendingShare.reject(new Error('ENOSPC')));
  await saveScreenshot('backup-export-failure');
});
