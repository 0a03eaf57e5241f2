import { NETWORK_NAMES } from '@/constants/networks';
import type { CalendarDate } from '@/types/calendar';
import type { NetworkId } from '@/types/network';

/** Zero-based and end-exclusive. */
type DigitRange = readonly [start: number, end: number];

export interface AmountField {
  range: DigitRange;
  unitGrosze: number;
  /** The field pays for containers that carry no deposit. */
  isNonDeposit?: boolean;
}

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
  /** The amount is the sum of these fields. */
  amountFields?: readonly AmountField[];
}

export interface Chain {
  networkId: NetworkId;
  name: string;
  /** Other printed text that identifies the chain: company name, head office, slogan, website. */
  markers?: readonly string[];
  /** The Polish tax id (NIP). */
  taxId?: string;
  /** Matches folded text in which `name` is an ordinary word. */
  homonymPattern?: RegExp;
  printsExpiryDate?: boolean;
  /** Newest first. A period without `issuedFrom` covers all earlier issue dates. */
  validityPeriods?: readonly { days: number; issuedFrom?: CalendarDate }[];
  barcodeLayout?: BarcodeLayout;
}

export const CHAINS: readonly Chain[] = [
  {
    networkId: 'biedronka',
    name: NETWORK_NAMES.biedronka,
    markers: ['Jeronimo', 'Martins Polska', 'ul. Żniwna 5', 'Codziennie niskie ceny'],
    taxId: '7791011327',
    printsExpiryDate: true,
    validityPeriods: [{ days: 120, issuedFrom: '2026-09-21' }, { days: 30 }],
    barcodeLayout: {
      mask: '98..........................',
      identifiesChain: true,
      hasCheckDigit: true,
      timestampRange: [13, 23],
      amountFields: [{ range: [23, 27], unitGrosze: 10 }],
    },
  },
  {
    networkId: 'lidl',
    name: NETWORK_NAMES.lidl,
    markers: ['Lidlu', 'Poznańska 48, Jankowice', '48, Jankowice', 'Jankowice, 62-080'],
    taxId: '7811897358',
    validityPeriods: [{ days: 30 }],
    barcodeLayout: {
      mask: '201.....2...............',
      identifiesChain: true,
      hasCheckDigit: false,
      hasLeadingFnc1: true,
      amountFields: [
        { range: [3, 8], unitGrosze: 1, isNonDeposit: true },
        { range: [9, 14], unitGrosze: 1 },
      ],
    },
  },
  {
    networkId: 'kaufland',
    name: NETWORK_NAMES.kaufland,
    taxId: '8992367273',
    validityPeriods: [{ days: 100 }],
  },
  {
    networkId: 'carrefour',
    name: NETWORK_NAMES.carrefour,
    taxId: '9370008168',
    printsExpiryDate: true,
    validityPeriods: [{ days: 60 }],
    barcodeLayout: { mask: '3320................', identifiesChain: false, hasCheckDigit: false },
  },
  {
    networkId: 'aldi',
    name: NETWORK_NAMES.aldi,
    taxId: '1070002973',
    validityPeriods: [{ days: 30 }],
  },
  { networkId: 'zabka', name: NETWORK_NAMES.zabka, validityPeriods: [{ days: 30 }] },
  {
    networkId: 'netto',
    name: NETWORK_NAMES.netto,
    homonymPattern:
      /brutto|\b(?:vat|ptu)\b|(?:osc|cena|kwota|suma|razem|sprzedaz|masa|waga)\snetto|netto:? ?\d/,
  },
  { networkId: 'rossmann', name: NETWORK_NAMES.rossmann },
  {
    networkId: 'other',
    name: 'Auchan',
    barcodeLayout: {
      mask: '98......................',
      identifiesChain: false,
      hasCheckDigit: true,
      timestampRange: [8, 18],
      amountFields: [{ range: [18, 23], unitGrosze: 1 }],
    },
  },
  {
    networkId: 'other',
    name: 'Stokrotka',
    taxId: '7121008323',
    homonymPattern: /rotki|rotek/,
    barcodeLayout: {
      mask: '98..........................',
      identifiesChain: false,
      hasCheckDigit: true,
    },
  },
  { networkId: 'other', name: 'Dino' },
  { networkId: 'other', name: 'Intermarché' },
  { networkId: 'other', name: 'Lewiatan' },
];
