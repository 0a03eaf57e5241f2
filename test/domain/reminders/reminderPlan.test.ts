import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { planReminders } from '@/domain/reminders/reminderPlan';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { TEST_NOW, TEST_TODAY } from '@/test/support/testClock';
import { addCalendarDays, getCalendarDate } from '@/utils/calendarDate';

function createCouponsExpiringIn(dayCounts) {
  return dayCounts.map((dayCount) =>
    createCoupon({ expiryDate: addCalendarDays(TEST_TODAY, dayCount) }),
  );
}

function planUpcomingReminders(coupons, settings = {}) {
  return planReminders(coupons, { ...DEFAULT_SETTINGS, ...settings }, TEST_NOW).upcomingReminders;
}

function listTriggerTimes(coupons, settings) {
  return planUpcomingReminders(coupons, settings).map(({ triggerTime }) => triggerTime);
}

function findLostReminders(coupons) {
  const plannedKeys = new Set(
    planUpcomingReminders(coupons).flatMap((reminder) =>
      reminder.coupons.map(({ id }) => `${id} ${getCalendarDate(reminder.triggerTime)}`),
    ),
  );
  const horizonDate = addCalendarDays(TEST_TODAY, 50);
  return coupons.flatMap(({ id, expiryDate }) =>
    [7, 2, 1]
      .map((dayCount) => addCalendarDays(expiryDate, -dayCount))
      .filter(
        (date) => date >= TEST_TODAY && date < horizonDate && !plannedKeys.has(`${id} ${date}`),
      ),
  );
}

const dayCountsArbitrary = fc.array(fc.integer({ min: 0, max: 120 }), {
  maxLength: 150,
  size: 'max',
});

test('plans reminders 7, 2 and 1 day before expiry at the reminder time', () => {
  const coupon = createCoupon({ expiryDate: '2027-02-08' });

  expect(listTriggerTimes([coupon], { reminderHour: 7, reminderMinute: 45 })).toEqual([
    new Date(2027, 1, 1, 7, 45),
    new Date(2027, 1, 6, 7, 45),
    new Date(2027, 1, 7, 7, 45),
  ]);
});

test('skips a reminder whose trigger time is not in the future', () => {
  const coupon = createCoupon({ expiryDate: '2027-01-11' });

  expect(listTriggerTimes([coupon], { reminderHour: 12 })).toEqual([new Date(2027, 0, 10, 12)]);
});

test('plans nothing for a redeemed coupon', () => {
  expect(listTriggerTimes([createRedeemedCoupon()])).toEqual([]);
});

test('keeps 50 reminders separate', () => {
  expect(planUpcomingReminders(createCouponsExpiringIn([...Array(16).fill(30), 3]))).toHaveLength(
    50,
  );
});

test('merges 51 reminders by day', () => {
  const reminders = planUpcomingReminders(createCouponsExpiringIn(Array(17).fill(30)));

  expect(reminders.map(({ coupons }) => coupons.length)).toEqual([17, 17, 17]);
});

test('loses no reminder day of 100 active coupons', () => {
  const coupons = createCouponsExpiringIn(Array.from({ length: 100 }, (_, index) => index));

  expect(findLostReminders(coupons)).toEqual([]);
});

test('loses no reminder of the next 50 days for any set of coupons', () => {
  fc.assert(
    fc.property(dayCountsArbitrary, (dayCounts) => {
      expect(findLostReminders(createCouponsExpiringIn(dayCounts))).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test('never plans more than 50 reminders', () => {
  fc.assert(
    fc.property(dayCountsArbitrary, (dayCounts) => {
      expect(planUpcomingReminders(createCouponsExpiringIn(dayCounts)).length).toBeLessThanOrEqual(
        50,
      );
    }),
    { numRuns: 40 },
  );
});
