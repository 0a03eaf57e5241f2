import { assert, boolean, constantFrom, oneof, property, string } from 'fast-check';

import {
  EMPTY_CODE_VALUES,
  getCodeFields,
  getCodeValues,
  getTypedCodeValues,
} from '@/domain/couponForm/codeValues';

const LIDL_CODE = '201002602007000000000001';

function getTypedFields(codeText, values = EMPTY_CODE_VALUES) {
  return getCodeFields(getTypedCodeValues(values, codeText));
}

test.each([
  ['2 000000 003504', '2000000003504', 'EAN13'],
  ['2000000003505', '2000000003505', 'EAN13'],
  ['2000\u00A03500\n', '20003500', 'EAN8'],
  ['123456789012', '123456789012', 'CODE128'],
  [' AB 12 ', 'AB 12', 'CODE128'],
  ['żabka-12', 'żabka-12', 'QR'],
  ['https://example.com/v/1', 'https://example.com/v/1', 'QR'],
  ['  ', null, 'NONE'],
])('reads typed %j as %j in the format %s', (codeText, code, format) => {
  expect(getTypedFields(codeText)).toEqual({ code, format, hasLeadingFnc1: false });
});

test('returns any scanned code verbatim while it is not edited', () => {
  const codeArbitrary = oneof(
    string({ minLength: 1, unit: 'binary' }),
    string({ minLength: 1, unit: constantFrom('1', '0', ' ', '\n', '\x1D') }),
  );
  assert(
    property(codeArbitrary, boolean(), (code, hasLeadingFnc1) => {
      const barcode = { code, format: 'CODE128', hasLeadingFnc1 };
      expect(getCodeFields(getCodeValues(barcode))).toEqual(barcode);
    }),
  );
});

test('keeps a group separator when another character is edited', () => {
  const values = getCodeValues({ code: '10A\x1D21B', format: 'CODE128', hasLeadingFnc1: true });

  expect(getTypedFields(`${values.codeText}C`, values).code).toBe('10A\x1D21BC');
});

test('keeps the scanned format when the code is edited', () => {
  const values = getCodeValues({ code: 'KAUCJA-1', format: 'QR', hasLeadingFnc1: false });

  expect(getTypedFields('KAUCJA-2', values).format).toBe('QR');
});

test('infers the format again after the input is cleared', () => {
  const values = getCodeValues({ code: 'KAUCJA-1', format: 'QR', hasLeadingFnc1: false });

  expect(getTypedFields('20003500', getTypedCodeValues(values, '')).format).toBe('EAN8');
});

test('assumes a leading FNC1 for a typed Lidl code', () => {
  expect(getTypedFields(LIDL_CODE).hasLeadingFnc1).toBe(true);
});

test('keeps a Lidl code that was scanned without FNC1', () => {
  const values = getCodeValues({ code: LIDL_CODE, format: 'CODE128', hasLeadingFnc1: false });

  expect(getTypedFields(LIDL_CODE, values).hasLeadingFnc1).toBe(false);
});

test('clears FNC1 when the format is not Code 128', () => {
  const values = getCodeValues({ code: LIDL_CODE, format: 'CODE128', hasLeadingFnc1: true });

  expect(getCodeFields({ ...values, format: 'QR' }).hasLeadingFnc1).toBe(false);
});
