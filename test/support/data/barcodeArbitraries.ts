import fc from 'fast-check';

import { MAX_CODE_LENGTH } from '@/constants/couponRules';
import { computeCheckDigit } from '@/utils/checkDigit';

// Code 128 gives FNC1 another meaning in the first two positions, so no scanner reports U+001D there.
const RESERVED_FNC1_POSITION_PATTERN = /^(?:[A-Za-z]|\d\d)?\x1D/;

function createDigitsArbitrary(minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom(...'0123456789'), minLength, maxLength, size: 'max' });
}

function createEanArbitrary(format, digitCount) {
  return createDigitsArbitrary(digitCount - 1, digitCount - 1).map((digits) => ({
    code: digits + computeCheckDigit(digits),
    format,
    hasLeadingFnc1: false,
  }));
}

// Alternating runs exercise the switches between code sets A, B and C.
const code128Text = fc
  .array(
    fc.oneof(createDigitsArbitrary(1, 28), fc.stringMatching(/^[ -~]{1,8}$/), fc.constant('\x1D')),
    { minLength: 1, maxLength: 7 },
  )
  .map((runs) => runs.join(''));

const qrText = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...'0123456789ABC:/ \n\x1Dzażółćgęśląjaźń€😀'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
    minLength: 1,
    maxLength: 100,
    size: 'max',
  })
  .filter((code) => code.length <= MAX_CODE_LENGTH);

export const BARCODE_ARBITRARIES = {
  EAN13: createEanArbitrary('EAN13', 13),
  EAN8: createEanArbitrary('EAN8', 8),
  CODE128: fc
    .record({ code: code128Text, format: fc.constant('CODE128'), hasLeadingFnc1: fc.boolean() })
    .filter(
      ({ code, hasLeadingFnc1 }) => hasLeadingFnc1 || !RESERVED_FNC1_POSITION_PATTERN.test(code),
    ),
  QR: qrText.map((code) => ({ code, format: 'QR', hasLeadingFnc1: false })),
};
