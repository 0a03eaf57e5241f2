import { readFileSync } from 'node:fs';

import { chooseFile } from '@/e2e/support/chooseFile';
import { test } from '@/e2e/support/fixtures';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

test('captures the recovery from unreadable data', async ({
  page,
  t,
  launchScenario,
  pressButton,
  saveScreenshot,
}) => {
  await launchScenario('unreadable');
  await saveScreenshot('recovery');
  await pressButton(t('common.retry'));
  await saveScreenshot('recovery-retry-failure');

  await pressButton(t('settings.deleteAll.button'));
  await saveScreenshot('recovery-reset');
  await pressButton(t('common.close'));

  await chooseFile(page, () => pressButton(t('backup.import.title')), BACKUP_TEXT);
  await saveScreenshot('recovery-import');
  await pressButton(t('backup.replace.button'));
  await saveScreenshot('recovery-restored');
});
