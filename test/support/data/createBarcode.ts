/** A synthetic Code 128 barcode of 24 digits. */
export function createBarcode(overrides = {}) {
  return {
    code: '201002602007000000000001',
    format: 'CODE128',
    hasLeadingFnc1: false,
    ...overrides,
  };
}
