import { screen } from '@testing-library/react-native';

import { version } from '@/package.json';
import { renderSettings } from '@/test/support/actions/settingsActions';
import { enterText, pressButton, selectOption } from '@/test/support/actions/userActions';
import { readStoredState } from '@/test/support/readStoredState';

test('saves a deposit typed with a decimal comma', async () => {
  const { storage } = await renderSettings();

  await pressButton('Deposit per container');
  await enterText('Deposit', '1,00');
  await pressButton('Save');

  expect((await readStoredState(storage)).settings.depositPerContainerGrosze).toBe(100);
});

test('states the limits in place of saving a deposit of zero', async () => {
  const { storage } = await renderSettings();

  await pressButton('Deposit per container');
  await enterText('Deposit', '0');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount from 0.01 to 10.00 zł');
  expect((await readStoredState(storage)).settings.depositPerContainerGrosze).toBe(50);
});

test('saves a CO₂ mass that was corrected after an error', async () => {
  await renderSettings();
  await pressButton('CO₂ per container');
  await enterText('CO₂ saved', '85');
  await pressButton('Save');

  await enterText('CO₂ saved', '0.085');
  await pressButton('Save');

  expect(screen.getByText('0.085 kg')).toBeOnTheScreen();
});

test('restores the default of a rate', async () => {
  const { storage } = await renderSettings({ settings: { co2PerContainerGrams: 500 } });

  await pressButton('CO₂ per container');
  await pressButton('Restore the default of 0.08 kg');

  expect((await readStoredState(storage)).settings.co2PerContainerGrams).toBe(80);
});

test('switches the language at once', async () => {
  await renderSettings();

  await pressButton('Language');
  await selectOption('Polski');

  expect(screen.getByRole('heading', { name: 'Ustawienia' })).toBeOnTheScreen();
});

test('opens the PDF report sheet', async () => {
  await renderSettings();

  await pressButton('Export PDF');

  expect(screen.getByRole('heading', { name: 'PDF report' })).toBeOnTheScreen();
});

test('shares a recommendation that names the app', async () => {
  const { operatingSystem } = await renderSettings();

  await pressButton('Share the app');

  expect(operatingSystem.shareText).toHaveBeenCalledWith(expect.stringContaining('Kapsel'));
});

test('reports a share sheet that fails to open', async () => {
  const { operatingSystem } = await renderSettings();
  operatingSystem.shareText.mockRejectedValue(new Error('No activity'));

  await pressButton('Share the app');

  expect(screen.getByText('Couldn’t open sharing. Try again.')).toBeOnTheScreen();
});

test.each([
  ['the version', `Version ${version}`],
  ['the one server that the app contacts', /overpass-api\.de/],
  ['the OpenStreetMap credit', /© OpenStreetMap contributors.*ODbL/],
])('About shows %s', async (_description, expectedText) => {
  await renderSettings();

  await pressButton('About Kapsel');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
