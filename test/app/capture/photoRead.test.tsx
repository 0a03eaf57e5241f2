import { screen } from '@testing-library/react-native';

import {
  queryHeading,
  readGalleryPhoto,
  readStoredCoupons,
  startAddingCoupon,
} from '@/test/support/actions/captureActions';
import { advanceClock, pressAndroidBack } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

const UNREADABLE_MESSAGE = 'Couldn’t read – fill in manually.';

async function openPhotoRead(options) {
  const services = await renderApp(options);
  await startAddingCoupon('Photo');
  jest.spyOn(services.photoReader, 'deleteTemporaryPhotos');
  return services;
}

describe('results', () => {
  test('saves every field of a photographed voucher', async () => {
    const { photoReader, storage } = await openPhotoRead();

    await pressButton('Take a photo');
    await pressButton('Take the photo');
    await advanceClock(photoReader.readDurationMs);
    await pressButton('Save');

    expect(await readStoredCoupons(storage)).toMatchObject([
      {
        code: photoReader.content.barcodes[0].code,
        networkId: 'biedronka',
        amountGrosze: 1000,
        containerCount: 20,
        expiryDate: '2027-05-09',
      },
    ]);
  });

  test('shows the photo while it is being read', async () => {
    await openPhotoRead();

    await pressButton('Choose from gallery');

    expect(screen.getByLabelText('Photo of the coupon')).toBeOnTheScreen();
    expect(screen.getByText('Reading the coupon…')).toBeOnTheScreen();
  });

  test('names the missing fields of a partial result', async () => {
    const { photoReader } = await renderApp();

    await readGalleryPhoto(photoReader, { textLines: ['Kaufland'] });

    expect(screen.getByText('Read from the photo: store. Fill in the amount.')).toBeOnTheScreen();
  });

  test('offers manual entry when nothing is found', async () => {
    const { photoReader } = await renderApp();
    await readGalleryPhoto(photoReader, { textLines: ['Lorem ipsum'] });
    expect(queryHeading(UNREADABLE_MESSAGE)).toBeOnTheScreen();

    await pressButton('Fill in manually');

    expect(queryHeading('New coupon')).toBeOnTheScreen();
  });

  test('prompts when the photo shows a stored code', async () => {
    const barcode = { code: '201002602007000000000001', format: 'CODE128', hasLeadingFnc1: true };
    const { photoReader } = await renderApp({ coupons: [createCoupon(barcode)] });

    await readGalleryPhoto(photoReader, { barcodes: [barcode] });

    expect(queryHeading('You already have this coupon')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back'])('ignores a result that arrives after %s', async (buttonName) => {
    const { photoReader } = await openPhotoRead();
    await pressButton('Choose from gallery');

    await pressButton(buttonName);
    await advanceClock(photoReader.readDurationMs);

    expect(queryHeading('New coupon')).toBeNull();
  });
});

describe('photo sources', () => {
  test('stays ready when the picker is closed without a choice', async () => {
    const { photoReader } = await openPhotoRead();
    jest.spyOn(photoReader, 'pickPhoto').mockResolvedValue(null);

    await pressButton('Choose from gallery');

    expect(queryHeading('One photo, no typing')).toBeOnTheScreen();
  });

  test('reports a picker failure', async () => {
    const { photoReader } = await openPhotoRead();
    jest.spyOn(photoReader, 'pickPhoto').mockRejectedValue(new Error('asset is not downloaded'));

    await pressButton('Choose from gallery');

    expect(screen.getByText(/^Couldn’t get the photo/)).toBeOnTheScreen();
  });

  test('offers the gallery when the camera permission is denied', async () => {
    const { photoReader } = await openPhotoRead({ permissionStatus: 'denied' });
    await pressButton('Take a photo');
    expect(queryHeading('Kapsel can’t use the camera')).toBeOnTheScreen();

    await pressButton('Choose from gallery');
    await advanceClock(photoReader.readDurationMs);

    expect(queryHeading('New coupon')).toBeOnTheScreen();
  });

  test('closes only the camera on Android Back', async () => {
    await openPhotoRead();
    await pressButton('Take a photo');

    await pressAndroidBack();

    expect(queryHeading('From a photo')).toBeOnTheScreen();
  });
});

describe('temporary photos', () => {
  test('are deleted after a successful read, and not before', async () => {
    const { photoReader } = await openPhotoRead();
    await pressButton('Choose from gallery');
    expect(photoReader.deleteTemporaryPhotos).not.toHaveBeenCalled();

    await advanceClock(photoReader.readDurationMs);

    expect(photoReader.deleteTemporaryPhotos).toHaveBeenCalled();
  });

  test('are deleted after a failed read', async () => {
    const { photoReader } = await openPhotoRead();
    jest.spyOn(photoReader, 'readPhoto').mockRejectedValue(new Error('image is not decodable'));

    await pressButton('Choose from gallery');

    expect(queryHeading(UNREADABLE_MESSAGE)).toBeOnTheScreen();
    expect(photoReader.deleteTemporaryPhotos).toHaveBeenCalledTimes(1);
  });

  test.each(['Cancel', 'Back'])('are deleted on %s and when the read ends', async (buttonName) => {
    const { photoReader } = await openPhotoRead();
    await pressButton('Choose from gallery');

    await pressButton(buttonName);
    expect(photoReader.deleteTemporaryPhotos).toHaveBeenCalledTimes(1);
    await advanceClock(photoReader.readDurationMs);

    expect(photoReader.deleteTemporaryPhotos).toHaveBeenCalledTimes(2);
  });

  test('are kept for a newer read when a cancelled read ends', async () => {
    const { photoReader } = await openPhotoRead();
    await pressButton('Choose from gallery');
    await advanceClock(photoReader.readDurationMs - 1);
    await pressButton('Cancel');
    await pressButton('Choose from gallery');
    photoReader.deleteTemporaryPhotos.mockClear();

    await advanceClock(1);

    expect(photoReader.deleteTemporaryPhotos).not.toHaveBeenCalled();
  });
});
