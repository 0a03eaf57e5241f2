/** Saturday, 9 January 2027, 12:00 local time. */
export const TEST_NOW = new Date(2027, 0, 9, 12);
export const TEST_TODAY = '2027-01-09';
