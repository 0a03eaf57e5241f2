export const validation = {
  amountOutOfRange: 'Kwota musi wynosić od 0,01 do 999,99 zł',
  customStoreLength: 'Nazwa sklepu musi mieć od 1 do 40 znaków',
  dateInvalid: 'Data musi być prawidłowa, np. 2027-01-31',
  expiryBeforeIssue: 'Data ważności nie może być wcześniejsza niż data wydania',
  notesTooLong: 'Notatka może mieć najwyżej 500 znaków',
  codeLength: 'Kod musi mieć od 1 do 200 znaków',
  formatMissing: 'Kod nie ma formatu',
  ean13Length: 'Kod EAN-13 ma dokładnie 13 cyfr',
  ean8Length: 'Kod EAN-8 ma dokładnie 8 cyfr',
  eanCheckDigit: 'Cyfra kontrolna się nie zgadza – sprawdź, czy w kodzie nie ma pomyłki',
  code128Characters: 'Code 128 nie obsługuje polskich liter ani znaków specjalnych',
};
