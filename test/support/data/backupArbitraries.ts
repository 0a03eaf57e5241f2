import fc from 'fast-check';

import { createCoupon } from '@/test/support/data/createCoupon';
import { BADGE_IDS } from '@/types/badge';
import { NETWORK_IDS } from '@/types/network';
import { addCalendarDays } from '@/utils/calendarDate';
import { computeCheckDigit } from '@/utils/checkDigit';

const timestampArbitrary = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());

function createEanArbitrary(format, payloadPattern) {
  return fc
    .stringMatching(payloadPattern)
    .map((payload) => ({ format, code: payload + computeCheckDigit(payload) }));
}

const barcodeArbitrary = fc.oneof(
  fc.constant({ format: 'NONE', code: null }),
  createEanArbitrary('EAN13', /^\d{12}$/),
  createEanArbitrary('EAN8', /^\d{7}$/),
  fc.record({
    format: fc.constant('CODE128'),
    code: fc.string({ minLength: 1 }),
    hasLeadingFnc1: fc.boolean(),
  }),
  fc.record({ format: fc.constant('QR'), code: fc.string({ unit: 'binary', minLength: 1 }) }),
);

const couponArbitrary = fc
  .record({
    barcode: barcodeArbitrary,
    validityDays: fc.nat(1000),
    id: fc.stringMatching(/^[\w-]{21}$/),
    networkId: fc.constantFrom(...NETWORK_IDS),
    amountGrosze: fc.integer({ min: 1, max: 99_999 }),
    containerCount: fc.option(fc.integer({ min: 1, max: 2000 })),
    issueDate: timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
    notes: fc.string({ unit: 'binary' }),
    redeemedAt: fc.option(timestampArbitrary, { freq: 2 }),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })
  .map(({ barcode, validityDays, ...fields }) =>
    createCoupon({
      ...fields,
      ...barcode,
      customStore: fields.networkId === 'other' ? 'Społem' : null,
      expiryDate: addCalendarDays(fields.issueDate, validityDays),
      status: fields.redeemedAt ? 'redeemed' : 'active',
    }),
  );

/** Draws from so few ids, codes and times that two lists collide in every possible way. */
export const collidingCouponArbitrary = fc
  .record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    code: fc.constantFrom('101', '102', '103', '104', null),
    networkId: fc.constantFrom('lidl', 'lidl', 'aldi'),
    redeemedAt: fc.constantFrom(null, '2027-01-09T09:00:00.000Z'),
    updatedAt: fc.nat(4).map((minute) => `2027-01-09T09:0${minute}:00.000Z`),
  })
  .map((fields) =>
    createCoupon({
      ...fields,
      format: fields.code ? 'CODE128' : 'NONE',
      status: fields.redeemedAt ? 'redeemed' : 'active',
    }),
  );

function isFirstWithCode(coupon, index, coupons) {
  return coupon.code === null || coupons.findIndex(({ code }) => code === coupon.code) === index;
}

/** A state that satisfies every coupon rule. */
export const persistedStateArbitrary = fc.record({
  coupons: fc
    .uniqueArray(couponArbitrary, { selector: (coupon) => coupon.id })
    .map((coupons) => coupons.filter(isFirstWithCode)),
  settings: fc.record({
    reminderHour: fc.nat(23),
    reminderMinute: fc.nat(59),
    depositPerContainerGrosze: fc.integer({ min: 1, max: 1000 }),
    co2PerContainerGrams: fc.nat(10_000),
    lastMapCenter: fc.constant(null),
    language: fc.constantFrom('system', 'pl', 'en'),
  }),
  badges: fc
    .tuple(fc.subarray([...BADGE_IDS]), timestampArbitrary, fc.constantFrom(null, 'a'))
    .map(([ids, unlockedAt, unlockingCouponId]) =>
      ids.map((id) => ({ id, unlockedAt, unlockingCouponId })),
    ),
});
