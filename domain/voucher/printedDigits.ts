import {
  decodePayloads,
  readFieldGrosze,
  readPayloadFields,
  UNKNOWN_DIGIT,
} from '@/domain/voucher/barcodeLayouts';
import type { Payload } from '@/domain/voucher/barcodeLayouts';
import { CHAINS } from '@/domain/voucher/chains';
import type { BarcodeLayout } from '@/domain/voucher/chains';
import { UNIT_PRICES_GROSZE } from '@/domain/voucher/depositSystem';
import { countDigits, repairDigits } from '@/domain/voucher/text/digits';
import type { CalendarDate } from '@/types/calendar';

// Longer than an EAN-13, and enough for the amount fields of the Lidl layout.
const MIN_RUN_LENGTH = 14;
const MAX_RUN_LENGTH = 32;
const MIN_LEGIBLE_DIGIT_COUNT = 11;
const MAX_LINE_COUNT = 4;
const MAX_GROUP_COUNT = 28;
// Each resembles several digits, and two wrong guesses can satisfy a check digit.
const AMBIGUOUS_DIGIT_PATTERN = /[be]/g;

/** Returns every concatenation of adjacent digit groups, because edge groups can be noise. */
function listDigitRuns(line: string): string[] {
  const sequences = repairDigits(line).match(/\d[\d ()]+/g) ?? [];
  return sequences.flatMap((sequence) => {
    const groups = sequence.match(/\d+/g)?.slice(0, MAX_GROUP_COUNT) ?? [];
    return groups
      .flatMap((_first, start) => groups.map((_last, end) => groups.slice(start, end + 1).join('')))
      .filter((run) => run.length >= MIN_RUN_LENGTH && run.length <= MAX_RUN_LENGTH);
  });
}

/** True when each amount field pays for a whole number of containers. */
function hasPlausibleAmount(digits: string, { amountFields = [] }: BarcodeLayout): boolean {
  const { nonDeposit, plasticOrCan } = UNIT_PRICES_GROSZE;
  return amountFields.every(
    (field) =>
      readFieldGrosze(digits, field) % (field.isNonDeposit ? nonDeposit : plasticOrCan) === 0,
  );
}

function readUnverifiedPayloads(run: string, today: CalendarDate): Payload[] {
  return CHAINS.flatMap((chain) => {
    const layout = chain.barcodeLayout;
    if (!layout) return [];
    const digits = run.slice(0, layout.mask.length).padEnd(layout.mask.length, UNKNOWN_DIGIT);
    const fields = readPayloadFields(digits, layout, today);
    if (!fields) return [];
    const amountGrosze = hasPlausibleAmount(digits, layout) ? fields.amountGrosze : null;
    return amountGrosze || fields.issueDate
      ? [{ ...fields, amountGrosze, chain, verifiedCode: null, isFromText: true }]
      : [];
  });
}

function readVerifiedPayloads(digitLine: string, today: CalendarDate): Payload[] {
  return listDigitRuns(digitLine.replace(AMBIGUOUS_DIGIT_PATTERN, UNKNOWN_DIGIT))
    .flatMap((run) => decodePayloads(run, today))
    .filter(({ chain }) => chain.barcodeLayout?.hasCheckDigit)
    .map((payload) => ({ ...payload, isFromText: true }));
}

/** Interprets the digits under the bars. Payloads that a check digit verifies come first. */
export function readPrintedPayloads(lines: readonly string[], today: CalendarDate): Payload[] {
  const digitLines = lines
    .filter((line) => countDigits(line) >= MIN_LEGIBLE_DIGIT_COUNT)
    .sort((left, right) => countDigits(right) - countDigits(left))
    .slice(0, MAX_LINE_COUNT);
  const unverifiedPayloads = [...new Set(digitLines.flatMap(listDigitRuns))]
    .sort((left, right) => right.length - left.length)
    .flatMap((run) => readUnverifiedPayloads(run, today));
  return [
    ...digitLines.flatMap((line) => readVerifiedPayloads(line, today)),
    ...unverifiedPayloads,
  ];
}
