export const validation = {
  amountOutOfRange: 'The amount must be from 0.01 to 999.99 zł',
  customStoreLength: 'The store name must have 1 to 40 characters',
  dateInvalid: 'The date must be a real day, such as 2027-01-31',
  expiryBeforeIssue: 'The expiry date can’t be before the issue date',
  notesTooLong: 'A note can have up to 500 characters',
  codeLength: 'The code must have 1 to 200 characters',
  formatMissing: 'The code has no format',
  ean13Length: 'An EAN-13 code has exactly 13 digits',
  ean8Length: 'An EAN-8 code has exactly 8 digits',
  eanCheckDigit: 'The check digit doesn’t match – look for a typo in the code',
  code128Characters: 'Code 128 can’t hold accented letters or special characters',
};
