import { screen } from '@testing-library/react-native';

import { advanceClock } from '@/test/support/actions/systemEvents';
import {
  confirmDateTime,
  enterText,
  pressButton,
  selectOption,
} from '@/test/support/actions/userActions';
import { readStoredState } from '@/test/support/readStoredState';

/** The code behind the fake scanner's EAN-13 button. */
export const SAMPLE_EAN13 = { code: '2000000003504', format: 'EAN13' };

/** `methodLabel` is Scan, Photo or Manual. */
export async function startAddingCoupon(methodLabel) {
  await pressButton('Add coupon');
  // The empty Wallet has a Scan button too, so the menu row is matched by its description.
  await pressButton(methodLabel === 'Scan' ? /Barcode or QR code/ : methodLabel);
}

export async function scanSample(sampleLabel) {
  await startAddingCoupon('Scan');
  await pressButton(sampleLabel);
}

export async function fillRequiredFields(storeName = 'Lidl', amountText = '3.50') {
  await selectOption(storeName);
  await enterText('Amount', amountText);
}

export async function pickDate(fieldLabel, date) {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await confirmDateTime(date);
}

export async function openEditForm(cardName = /^Lidl, /) {
  await pressButton(cardName);
  await pressButton('Edit');
}

/** Opens Photo read and reads a gallery photo that contains `content`. */
export async function readGalleryPhoto(photoReader, content = photoReader.content) {
  photoReader.content = { textLines: [], barcodes: [], ...content };
  await startAddingCoupon('Photo');
  await pressButton('Choose from gallery');
  await advanceClock(photoReader.readDurationMs);
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export async function readStoredCoupons(storage) {
  return (await readStoredState(storage)).coupons;
}
