import {
  buildSampleCoupon,
  generateCoupons,
  type SampleCouponOptions,
} from '@/dev/generateCoupons';
import type { Coupon } from '@/types/coupon';

// Every code in this file is synthetic.
const RECENT_COUPONS: SampleCouponOptions[] = [
  {
    networkId: 'lidl',
    amountGrosze: 350,
    ageInDays: 29,
    code: '201000002003500000000001',
    hasLeadingFnc1: true,
    containerCount: 7,
  },
  {
    networkId: 'zabka',
    amountGrosze: 600,
    ageInDays: 25,
    code: 'KAUCJA-0042-0600',
    format: 'QR',
    notes: 'Ta przy dworcu',
  },
  {
    networkId: 'lidl',
    amountGrosze: 1450,
    ageInDays: 6,
    code: '201000002014500000000002',
    hasLeadingFnc1: true,
    notes: 'Po sylwestrze',
  },
  { networkId: 'other', customStore: 'Dino', amountGrosze: 200, ageInDays: 2 },
  {
    networkId: 'kaufland',
    amountGrosze: 450,
    ageInDays: 20,
    validityDays: 100,
    code: '2000000004501',
    format: 'EAN13',
  },
  {
    networkId: 'biedronka',
    amountGrosze: 800,
    ageInDays: 1,
    validityDays: 120,
    code: '9841000000000179940960000805',
  },
  { networkId: 'aldi', amountGrosze: 200, ageInDays: 36, code: '20000028', format: 'EAN8' },
];

const LONGEST_STORE = {
  networkId: 'other',
  customStore: 'Spółdzielnia Spożywców Społem Mokotów 24',
} as const;
const LONGEST_NOTES = 'Ważny wyłącznie w sklepie przy ulicy Długiej 100. '.repeat(10);

const EXTREME_COUPONS: SampleCouponOptions[] = [
  {
    ...LONGEST_STORE,
    amountGrosze: 99_999,
    ageInDays: 30,
    notes: LONGEST_NOTES,
    code: 'KAPSEL-X1Y'.repeat(20),
  },
  {
    ...LONGEST_STORE,
    amountGrosze: 99_999,
    ageInDays: 28,
    code: 'kapsel-ż1y'.repeat(20),
    format: 'QR',
  },
  {
    ...LONGEST_STORE,
    amountGrosze: 1,
    ageInDays: 0,
    validityDays: 1200,
    code: 'KAPSEL-X1Y'.repeat(3),
  },
  { ...LONGEST_STORE, amountGrosze: 99_999, ageInDays: 400, notes: LONGEST_NOTES },
  {
    ...LONGEST_STORE,
    amountGrosze: 99_999,
    ageInDays: 3,
    redeemedAfterDays: 1,
    notes: LONGEST_NOTES,
  },
];

export function createSampleCoupons(): Coupon[] {
  const history = generateCoupons(26).filter((coupon) => coupon.status === 'redeemed');
  return [
    ...RECENT_COUPONS.map((options, index) => buildSampleCoupon(`sample-${index}`, options)),
    ...history,
  ];
}

/** Coupons at the limits of every field, with five-digit totals. */
export function createExtremeCoupons(): Coupon[] {
  const history = generateCoupons(120).map((coupon) => ({ ...coupon, amountGrosze: 99_999 }));
  return [
    ...EXTREME_COUPONS.map((options, index) => buildSampleCoupon(`extreme-${index}`, options)),
    ...history,
  ];
}
