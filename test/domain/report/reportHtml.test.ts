import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { buildReportHtml } from '@/domain/report/reportHtml';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import {
  createExpiredCoupon,
  createRedemption,
  createRedemptions,
} from '@/test/support/data/historyCoupons';
import { TEST_TODAY } from '@/test/support/testClock';

const TAG_PATTERN = /<[^>]*>/g;

function buildReport(coupons, overrides = {}) {
  return buildReportHtml({
    coupons,
    year: 2026,
    rates: DEFAULT_SETTINGS,
    today: TEST_TODAY,
    language: 'en',
    ...overrides,
  });
}

function listPageTexts(reportHtml) {
  return reportHtml
    .match(/<section.*?<\/section>/gs)
    .map((page) => page.replace(TAG_PATTERN, ' ').replace(/\s+/g, ' '));
}

function buildReportWithUserText(text) {
  return buildReport([
    createRedemption('2026-05-12', { networkId: 'other', customStore: text, notes: text }),
  ]);
}

const COUPONS = [
  createRedemption('2026-05-20', { amountGrosze: 250, networkId: 'zabka' }),
  createRedemption('2026-05-12', { amountGrosze: 500, notes: 'Cans' }),
  createExpiredCoupon('2026-05-15', { amountGrosze: 200, networkId: 'aldi' }),
  createRedemption('2027-01-05', { amountGrosze: 900, networkId: 'netto' }),
];

test('shows the totals of the chosen year', () => {
  expect(listPageTexts(buildReport(COUPONS))[0]).toContain(
    'Recovered 7.50 zł 2 coupons 15 bottles 1.2 kg CO₂ saved 2.00 zł lost to expiry',
  );
});

test('shows the totals of each month', () => {
  expect(listPageTexts(buildReport(COUPONS))[0]).toContain(
    'May 2 15 1.2 kg 2.00 zł 7.50 zł June 0 0 0.0 kg 0.00 zł 0.00 zł',
  );
});

test('lists the coupons of the chosen year by status date', () => {
  const [, rowsText] = listPageTexts(buildReport(COUPONS))[1].split('Amount ');

  expect(rowsText).toBe(
    'Lidl Cans 12.05.2026 Redeemed 12.05.2026 5.00 zł ' +
      'Aldi 15.04.2026 Expired 15.05.2026 2.00 zł ' +
      'Żabka 20.05.2026 Redeemed 20.05.2026 2.50 zł ',
  );
});

test.each([2026, 2027])('lists an active coupon that is valid in %i', (year) => {
  const coupon = createCoupon({ issueDate: '2026-12-20', expiryDate: '2027-01-19' });

  expect(listPageTexts(buildReport([coupon], { year }))[1]).toContain('Valid until 19.01.2027');
});

test('dates a redemption in local time', () => {
  const coupon = createRedeemedCoupon({ redeemedAt: '2026-12-31T23:30:00.000Z' });

  expect(listPageTexts(buildReport([coupon], { year: 2027 }))[1]).toContain('Redeemed 01.01.2027');
});

test('a year without coupons is one page that says so', () => {
  expect(listPageTexts(buildReport([]))).toEqual([expect.stringContaining('No coupons in 2026.')]);
});

test('uses the chosen language', () => {
  expect(listPageTexts(buildReport(COUPONS, { language: 'pl' }))[0]).toContain(
    'Odzyskane 7,50 zł 2 bony 15 opakowań',
  );
});

describe('with 500 coupons', () => {
  const [, ...listPages] = listPageTexts(buildReport(createRedemptions(500, '2026-05-12')));

  test('lists every coupon', () => {
    expect(listPages.join().match(/Lidl/g)).toHaveLength(500);
  });

  test('repeats the table header in the markup of each page', () => {
    const expectedPage = expect.stringContaining('Store and note Issued Status Amount');

    expect(listPages).toEqual(Array(20).fill(expectedPage));
  });
});

test('omits coupon codes', () => {
  const coupon = createCoupon();

  expect(buildReport([coupon], { year: 2027 })).not.toContain(coupon.code);
});

test('escapes the store name and the note', () => {
  const reportHtml = buildReportWithUserText('<img src="a">&');

  expect(reportHtml.match(/&#60;img src=&#34;a&#34;&#62;&#38;/g)).toHaveLength(2);
});

test('no user text changes the tags of the document', () => {
  const expectedTags = buildReportWithUserText('Dino').match(TAG_PATTERN).join();
  const unit = fc.constantFrom('<', '>', '"', '&', '</td>', '<script>', '<!--', '$&', 'a');

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(buildReportWithUserText(text).match(TAG_PATTERN).join()).toBe(expectedTags);
    }),
    { numRuns: 25 },
  );
});
