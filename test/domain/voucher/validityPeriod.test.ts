import { getValidityDays } from '@/domain/voucher/validityPeriod';

test.each([
  ['biedronka', '2026-09-20', 30],
  ['biedronka', '2026-09-21', 120],
  ['lidl', '2027-01-09', 30],
  ['kaufland', '2027-01-09', 100],
  ['carrefour', '2027-01-09', 60],
  ['rossmann', '2027-01-09', 30],
  ['other', '2027-01-09', 30],
])('a %s voucher issued on %s is valid for %i days', (networkId, issueDate, expectedDays) => {
  expect(getValidityDays(networkId, issueDate)).toBe(expectedDays);
});
