import { isConfirmationTyped } from '@/domain/settings/typedConfirmation';

test.each(['USUŃ', 'usuń', 'Usuń', 'USUN', 'usun ', ' Usuń. ', '„USUŃ”', 'usun\u0301'])(
  'accepts %j',
  (typedText) => {
    expect(isConfirmationTyped(typedText, 'USUŃ')).toBe(true);
  },
);

test.each(['', ' ', 'USU', 'USUŃŃ', 'nie usuń', 'tak'])('rejects %j', (typedText) => {
  expect(isConfirmationTyped(typedText, 'USUŃ')).toBe(false);
});
