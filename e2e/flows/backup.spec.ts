import { readFileSync } from 'node:fs';

import { chooseFile } from '@/e2e/support/chooseFile';
import { test } from '@/e2e/support/fixtures';

async function downloadText(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFileSync(await download.path(), 'utf8');
}

test('restores the exported coupons after all data is deleted', async ({
  page,
  t,
  launchScenario,
  openTab,
  pressButton,
}) => {
  await launchScenario('sample');
  await openTab('Settings');
  const backupText = await downloadText(page, () => pressButton(t('backup.export.title')));
  const { coupons } = JSON.parse(backupText);

  await pressButton(t('settings.deleteAll.button'));
  await page.getByRole('textbox').fill(t('settings.deleteAll.word'));
  await pressButton(t('settings.deleteAll.confirm'));
  await chooseFile(page, () => pressButton(t('backup.import.title')), backupText);
  await pressButton(t('backup.replace.button'));

  await test
    .expect(page.getByRole('dialog', { name: t('backup.result.title') }))
    .toContainText(t('backup.result.added') + coupons.length);
  await pressButton(t('common.done'));
  const secondBackupText = await downloadText(page, () => pressButton(t('backup.export.title')));
  test.expect(JSON.parse(secondBackupText).coupons).toEqual(coupons);
});
