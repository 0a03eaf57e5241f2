import { BIEDRONKA_CODE, createCode128, LIDL_CODE, readVoucher } from '@/test/support/readVoucher';

const PRODUCT_BARCODE = { code: '5901234123457', format: 'EAN13', hasLeadingFnc1: false };

test.each([LIDL_CODE, '1234567890123456789', 'BON-17'])(
  "prefers the Code 128 %s to a product's EAN",
  (code) => {
    expect(readVoucher([], PRODUCT_BARCODE, createCode128(code)).code).toBe(code);
  },
);

test("prefers verified printed digits to a product's EAN", () => {
  expect(readVoucher([BIEDRONKA_CODE], PRODUCT_BARCODE).code).toBe(BIEDRONKA_CODE);
});

test("ignores a product's EAN when the text shows a voucher's digits", () => {
  expect(readVoucher([LIDL_CODE], PRODUCT_BARCODE).code).toBeNull();
});

test("ignores a product's EAN beside an itemized voucher of a chain that prints Code 128", () => {
  expect(readVoucher(['Biedronka', '4 x Puszka 0.50zl 2,00zł'], PRODUCT_BARCODE).code).toBeNull();
});

test.each(['4 x Puszka 0.50zl', '2359620306623105665'])(
  "ignores a product's EAN beside a Kaufland voucher that shows %j",
  (line) => {
    expect(readVoucher(['Kaufland', line], PRODUCT_BARCODE).code).toBeNull();
  },
);

test('takes an in-store EAN as the code of an itemized voucher', () => {
  const barcode = { ...PRODUCT_BARCODE, code: '2000000003504' };

  expect(readVoucher(['Żabka', '7 x Puszka 0.50zl'], barcode).code).toBe(barcode.code);
});

test('takes an EAN when it is the only code', () => {
  expect(readVoucher(['Żabka 2,00 zł'], PRODUCT_BARCODE)).toMatchObject(PRODUCT_BARCODE);
});

test('ignores a code that a coupon cannot store', () => {
  expect(readVoucher([], createCode128('1'.repeat(201))).code).toBeNull();
});
