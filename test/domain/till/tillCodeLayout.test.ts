import { computeTillCodeLayout } from '@/domain/till/tillCodeLayout';
import { createBarcode } from '@/test/support/data/createBarcode';

const SMALLEST_PHONE_AREA = { width: 320, height: 390, pixelRatio: 2 };

function computeLayout(barcodeOverrides, options = {}) {
  return computeTillCodeLayout(createBarcode(barcodeOverrides), SMALLEST_PHONE_AREA, {
    isNarrow: false,
    isRotated: false,
    hasLargeDigits: false,
    ...options,
  });
}

test('a voucher of 28 digits with FNC1 is horizontal on the smallest phone', () => {
  const layout = computeLayout({ code: '7'.repeat(28), hasLeadingFnc1: true });

  expect(layout).toMatchObject({ isRotated: false, canRotate: true });
});

test('a rotated code uses the height of the area', () => {
  const layout = computeLayout({}, { isRotated: true });

  expect(layout).toMatchObject({ isRotated: true, drawing: { pixelHeight: 187 * 4 } });
});

test('a code that is too long for the width is always rotated', () => {
  const layout = computeLayout({ code: 'K'.repeat(30) });

  expect(layout).toMatchObject({ isRotated: true, canRotate: false });
});

test('a code that is too long for the height has no drawing', () => {
  const layout = computeLayout({ code: 'K'.repeat(200) }, { isRotated: true });

  expect(layout).toEqual({ drawing: null, isRotated: false, canRotate: false });
});

test('a QR code is never rotated', () => {
  const layout = computeLayout({ format: 'QR' }, { isRotated: true });

  expect(layout).toMatchObject({ isRotated: false, canRotate: false });
});

test('the largest QR code fits the smallest phone', () => {
  expect(computeLayout({ code: '€'.repeat(200), format: 'QR' }).drawing).not.toBeNull();
});
