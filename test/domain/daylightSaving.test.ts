/** @jest-environment ./test/support/setup/timeZoneEnvironment.js */
import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { applyEdit, applyRedemption } from '@/domain/coupon/couponLifecycle';
import { listReminderTimes } from '@/domain/reminders/reminderTimes';
import { createCoupon } from '@/test/support/data/createCoupon';
import { addCalendarDays, countDaysBetween } from '@/utils/calendarDate';

describe.each([
  {
    timeZone: 'Europe/Warsaw',
    changeDate: '2027-03-28',
    endOfChangeDay: '2027-03-28T21:59:59.999Z',
    issueDate: '2027-02-27',
    expiryDate: '2027-03-29',
    expectedTriggerHours: ['2027-03-22T17', '2027-03-27T17', '2027-03-28T16'],
  },
  {
    timeZone: 'Europe/Warsaw',
    changeDate: '2027-10-31',
    endOfChangeDay: '2027-10-31T22:59:59.999Z',
    issueDate: '2027-10-02',
    expiryDate: '2027-11-01',
    expectedTriggerHours: ['2027-10-25T16', '2027-10-30T16', '2027-10-31T17'],
  },
  {
    timeZone: 'America/New_York',
    changeDate: '2027-03-14',
    endOfChangeDay: '2027-03-15T03:59:59.999Z',
    issueDate: '2027-02-13',
    expiryDate: '2027-03-15',
    expectedTriggerHours: ['2027-03-08T23', '2027-03-13T23', '2027-03-14T22'],
  },
  {
    timeZone: 'America/New_York',
    changeDate: '2027-11-07',
    endOfChangeDay: '2027-11-08T04:59:59.999Z',
    issueDate: '2027-10-09',
    expiryDate: '2027-11-08',
    expectedTriggerHours: ['2027-11-01T22', '2027-11-06T22', '2027-11-07T23'],
  },
])(
  'the clock change of $changeDate in $timeZone',
  ({ timeZone, changeDate, endOfChangeDay, issueDate, expiryDate, expectedTriggerHours }) => {
    const startOfNextDay = new Date(Date.parse(endOfChangeDay) + 1).toISOString();
    const coupon = createCoupon({ issueDate, expiryDate: changeDate });

    beforeEach(() => setTimeZone(timeZone));

    test('adds 30 calendar days', () => {
      expect(addCalendarDays(issueDate, 30)).toBe(expiryDate);
    });

    test('counts 30 calendar days', () => {
      expect(countDaysBetween(issueDate, expiryDate)).toBe(30);
    });

    test('keeps every reminder at 18:00 local time', () => {
      const reminderTimes = listReminderTimes(expiryDate, DEFAULT_SETTINGS);

      expect(
        reminderTimes.map(({ triggerTime }) => triggerTime.toISOString().slice(0, 13)),
      ).toEqual(expectedTriggerHours);
    });

    test('keeps a coupon active until the last millisecond of its expiry day', () => {
      expect(applyEdit(coupon, {}, endOfChangeDay).status).toBe('active');
    });

    test('expires a coupon at local midnight', () => {
      expect(applyEdit(coupon, {}, startOfNextDay).status).toBe('expired');
    });

    test('dates a late redemption at the local end of the expiry day', () => {
      expect(applyRedemption(coupon, startOfNextDay).redeemedAt).toBe(endOfChangeDay);
    });
  },
);
