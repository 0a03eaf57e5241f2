import { screen } from '@testing-library/react-native';

import { readGalleryPhoto, readStoredCoupons } from '@/test/support/actions/captureActions';
import { enterText, pressButton } from '@/test/support/actions/userActions';
import { renderApp } from '@/test/support/renderApp';

const BARCODE = { code: '9841000000000179949600001004', format: 'CODE128', hasLeadingFnc1: false };
const TEXT_LINES = ['Biedronka', 'Suma: 10,00zł', BARCODE.code];
const UNVERIFIED_MESSAGE = /^The code was read from its digits/;

test('asks to compare a code that was read from the printed digits', async () => {
  const { photoReader } = await renderApp();

  await readGalleryPhoto(photoReader, { textLines: TEXT_LINES });

  expect(screen.getByText(UNVERIFIED_MESSAGE)).toHaveTextContent(
    /9841 0000 0000 0179 9496 0000 1004$/,
  );
});

test('does not question a code that was decoded from its bars', async () => {
  const { photoReader } = await renderApp();

  await readGalleryPhoto(photoReader, { textLines: TEXT_LINES, barcodes: [BARCODE] });

  expect(screen.queryByText(UNVERIFIED_MESSAGE)).toBeNull();
});

test('stops asking once a scan confirms the code', async () => {
  const { camera, photoReader } = await renderApp();
  camera.barcodeFactories.Biedronka = () => BARCODE;
  await readGalleryPhoto(photoReader, { textLines: TEXT_LINES });

  await pressButton('Scan');
  await pressButton('Biedronka');

  expect(screen.queryByText(UNVERIFIED_MESSAGE)).toBeNull();
});

test('stops asking once the user corrects the code', async () => {
  const { photoReader } = await renderApp();
  await readGalleryPhoto(photoReader, { textLines: TEXT_LINES });

  await enterText('Code', '9841000000000177858000000154');

  expect(screen.queryByText(UNVERIFIED_MESSAGE)).toBeNull();
});

test('offers to scan the code that a photo did not give', async () => {
  const { photoReader, storage } = await renderApp();
  await readGalleryPhoto(photoReader, { textLines: ['Lidl', 'SUMA: 9,60zł'] });
  expect(screen.getByText(/^Couldn’t read the code/)).toBeOnTheScreen();

  await pressButton('Scan');
  await pressButton('Lidl');
  await pressButton('Save');

  expect(await readStoredCoupons(storage)).toMatchObject([{ code: '201002602007000000000001' }]);
});
