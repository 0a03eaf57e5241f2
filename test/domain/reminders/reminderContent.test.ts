import { createReminderBuilder } from '@/domain/reminders/reminderContent';
import { createCoupon } from '@/test/support/data/createCoupon';

const buildReminder = createReminderBuilder();
const triggerTime = new Date(2027, 0, 12, 18);

function buildPolishReminder(...couponOverrides) {
  return buildReminder({ triggerTime, coupons: couponOverrides.map(createCoupon) }, 'pl');
}

test.each([
  ['2027-01-13', 'Bon Lidl na 3,50\u00A0zł wygasa jutro'],
  ['2027-01-19', 'Bon Lidl na 3,50\u00A0zł wygasa za 7 dni'],
])('titles the reminder for expiry on %s "%s"', (expiryDate, expectedTitle) => {
  expect(buildPolishReminder({ expiryDate }).title).toBe(expectedTitle);
});

test('says that the store may be closed when the expiry date is a Sunday', () => {
  expect(buildPolishReminder({ expiryDate: '2027-01-17' }).body).toBe(
    'Wykorzystaj go do 17.01.2027. To niedziela, więc sklep może być zamknięty.',
  );
});

test('titles a merged reminder with the count and the total', () => {
  const reminder = buildPolishReminder(
    { amountGrosze: 350 },
    { amountGrosze: 400 },
    { amountGrosze: 500 },
  );

  expect(reminder.title).toBe('3 bony wkrótce wygasną, razem 12,50\u00A0zł');
});

test('mentions a Sunday expiry in a merged reminder', () => {
  const reminder = buildPolishReminder({ expiryDate: '2027-01-17' }, { expiryDate: '2027-01-13' });

  expect(reminder.body).toBe(
    'Najbliższy termin to 13.01.2027. Część wygasa w niedzielę, gdy sklepy mogą być zamknięte.',
  );
});

test.each(['$t(common.back)', '{{amount}}', '{{dayCount}}', 'A & B $&'])(
  'keeps the store name %s as typed',
  (customStore) => {
    const reminder = buildPolishReminder({
      networkId: 'other',
      customStore,
      expiryDate: '2027-01-19',
    });

    expect(reminder.title).toBe(`Bon ${customStore} na 3,50\u00A0zł wygasa za 7 dni`);
  },
);
