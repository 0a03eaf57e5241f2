import { screen } from '@testing-library/react-native';

import {
  CONFIRMATION_LABEL,
  confirmDeleteAll,
  renderSettings,
} from '@/test/support/actions/settingsActions';
import { enterText, openTab, pressButton } from '@/test/support/actions/userActions';
import { createPersistedState } from '@/test/support/data/backupFiles';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';
import { renderApp } from '@/test/support/renderApp';

test('states the value of the active coupons first', async () => {
  await renderSettings({ coupons: [createCoupon(), createCoupon(), createRedeemedCoupon()] });

  await pressButton('Delete all data');

  expect(screen.getByText(/^You have 2 active coupons worth 7.00 zł/)).toBeOnTheScreen();
});

test('deletes nothing until the whole word is typed', async () => {
  const { storage } = await renderSettings({ coupons: [createCoupon()] });

  await pressButton('Delete all data');
  await enterText(CONFIRMATION_LABEL, 'DELET');
  await pressButton('Delete everything');

  expect((await readStoredState(storage)).coupons).toHaveLength(1);
});

test('requires the word again after the sheet was closed', async () => {
  await renderSettings();
  await pressButton('Delete all data');
  await enterText(CONFIRMATION_LABEL, 'DELETE');

  await pressButton('Close');
  await pressButton('Delete all data');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('removes the stored coupons, settings and badges', async () => {
  const { storage } = await renderSettings({
    coupons: [createRedeemedCoupon()],
    settings: { reminderHour: 7, lastMapCenter: { lat: 50, lon: 20 } },
    badges: [
      { id: 'firstCoupon', unlockedAt: '2027-01-09T09:00:00.000Z', unlockingCouponId: null },
    ],
  });

  await confirmDeleteAll();

  expect(await readStoredState(storage)).toEqual(createPersistedState());
});

test('removes the exported files and the temporary photos', async () => {
  const { fileExchange, photoReader } = await renderSettings();
  const deleteTemporaryPhotos = jest.spyOn(photoReader, 'deleteTemporaryPhotos');
  await pressButton('Export JSON backup');

  await confirmDeleteAll();

  expect(fileExchange.sharedFiles).toEqual([]);
  expect(deleteTemporaryPhotos).toHaveBeenCalled();
});

test('reports files that could not be removed', async () => {
  const { fileExchange } = await renderSettings();
  jest.spyOn(fileExchange, 'deleteSharedFiles').mockRejectedValue(new Error('EBUSY'));

  await confirmDeleteAll();

  expect(screen.getByText(/some temporary files remain/)).toBeOnTheScreen();
});

test('accepts the Polish word in lowercase, without its diacritic and with a trailing space', async () => {
  const { storage } = await renderApp({ coupons: [createCoupon()], languageCode: 'pl' });
  await openTab('Ustawienia');

  await pressButton('Usuń wszystkie dane');
  await enterText('Wpisz „USUŃ”, aby potwierdzić', 'usun ');
  await pressButton('Usuń wszystko');

  expect((await readStoredState(storage)).coupons).toEqual([]);
});

test('confirms in the system language, which the reset restores', async () => {
  await renderSettings({ settings: { language: 'en' }, languageCode: 'pl' });

  await confirmDeleteAll();

  expect(screen.getByText('Usunięto wszystkie dane')).toBeOnTheScreen();
});
