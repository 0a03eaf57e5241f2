import type { CalendarDate } from '@/types/calendar';
import type { NetworkId } from '@/types/network';

/** Zero-based and end-exclusive. */
export type DigitRange = readonly [start: number, end: number];

export interface BarcodeLayout {
  /** One character per digit: a fixed digit, or `.` for any digit. */
  mask: string;
  /** False when too few samples are known, so that the text must name the chain too. */
  identifiesChain: boolean;
  /** The last digit is a GS1 mod-10 check digit. */
  hasCheckDigit: boolean;
  hasLeadingFnc1?: boolean;
  /** The issue time in Unix seconds. */
  timestampRange?: DigitRange;
  /** The amount is the sum of `ranges`, multiplied by `unitGrosze`. */
  amount?: { ranges: readonly DigitRange[]; unitGrosze: number };
}

export interface Chain {
  networkId: NetworkId;
  name: string;
  /** Newest first. A period without `issuedFrom` covers all earlier issue dates. */
  validityPeriods?: readonly { days: number; issuedFrom?: CalendarDate }[];
  barcodeLayout?: BarcodeLayout;
}

export const CHAINS: readonly Chain[] = [
  {
    networkId: 'biedronka',
    name: 'Biedronka',
    validityPeriods: [{ days: 120, issuedFrom: '2026-09-21' }, { days: 30 }],
    barcodeLayout: {
      mask: '98..........................',
      identifiesChain: true,
      hasCheckDigit: true,
      timestampRange: [13, 23],
      amount: { ranges: [[23, 27]], unitGrosze: 10 },
    },
  },
  {
    networkId: 'lidl',
    name: 'Lidl',
    validityPeriods: [{ days: 30 }],
    barcodeLayout: {
      mask: '201.....2...............',
      identifiesChain: true,
      hasCheckDigit: false,
      hasLeadingFnc1: true,
      amount: {
        ranges: [
          [3, 8],
          [9, 14],
        ],
        unitGrosze: 1,
      },
    },
  },
  { networkId: 'kaufland', name: 'Kaufland', validityPeriods: [{ days: 100 }] },
  { networkId: 'carrefour', name: 'Carrefour', validityPeriods: [{ days: 60 }] },
];
