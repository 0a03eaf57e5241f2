import { enterText, openTab, pressButton } from '@/test/support/actions/userActions';
import { renderApp } from '@/test/support/renderApp';

export const CONFIRMATION_LABEL = 'Type “DELETE” to confirm';

export async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

export async function pickBackupFile({ fileExchange }, text) {
  fileExchange.pickedText = text;
  await pressButton('Import backup');
}

export async function confirmDeleteAll() {
  await pressButton('Delete all data');
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressButton('Delete everything');
}
