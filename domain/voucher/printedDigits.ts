import { decodePayloads, readPayloadFields, UNKNOWN_DIGIT } from '@/domain/voucher/barcodeLayouts';
import type { Payload } from '@/domain/voucher/barcodeLayouts';
import { CHAINS } from '@/domain/voucher/chains';
import type { BarcodeLayout } from '@/domain/voucher/chains';
import { isSumOfUnitPrices } from '@/domain/voucher/depositSystem';
import { countDigits, repairDigits } from '@/domain/voucher/text/digits';

// Longer than an EAN-13, and enough for the amount fields of the Lidl layout.
const MIN_RUN_LENGTH = 14;
const MAX_RUN_LENGTH = 32;
const MAX_GROUP_COUNT = 28;
const MAX_LENGTH_ERROR = 2;

/** Returns every concatenation of adjacent digit groups, because edge groups can be noise. */
function listDigitRuns(line: string): string[] {
  if (countDigits(line) < MIN_RUN_LENGTH) return [];
  const sequences = repairDigits(line).match(/\d[\d ()]+/g) ?? [];
  return sequences.flatMap((sequence) => {
    const groups = sequence.match(/\d+/g)?.slice(0, MAX_GROUP_COUNT) ?? [];
    return groups
      .flatMap((_first, start) => groups.map((_last, end) => groups.slice(start, end + 1).join('')))
      .filter((run) => run.length >= MIN_RUN_LENGTH && run.length <= MAX_RUN_LENGTH);
  });
}

/** Returns the ways to fit `run`, which can lack digits or have extra ones, to the layout's length. */
function listAlignments(run: string, { mask, timestampRange }: BarcodeLayout): string[] {
  const fitStart = (length: number) => run.slice(0, length).padEnd(length, UNKNOWN_DIGIT);
  if (!timestampRange || Math.abs(run.length - mask.length) > MAX_LENGTH_ERROR)
    return [fitStart(mask.length)];
  // After an error before the timestamp, the fields keep their offsets from the end.
  const [timestampStart] = timestampRange;
  return [
    fitStart(mask.length),
    fitStart(timestampStart) + run.slice(timestampStart - mask.length),
  ];
}

function readUnverifiedPayloads(run: string, today: CalendarDate): Payload[] {
  return CHAINS.flatMap((chain) => {
    const layout = chain.barcodeLayout;
    if (!layout) return [];
    return listAlignments(run, layout).flatMap((digits) => {
      const { amountGrosze: grosze, issueDate = null } =
        readPayloadFields(digits, layout, today) ?? {};
      const amountGrosze = grosze && isSumOfUnitPrices(grosze) ? grosze : null;
      return amountGrosze || issueDate
        ? [{ chain, amountGrosze, issueDate, verifiedCode: null }]
        : [];
    });
  });
}

/** Interprets the digits under the bars. Payloads that a check digit verifies come first. */
export function readPrintedPayloads(lines: readonly string[], today: CalendarDate): Payload[] {
  const runs = [...new Set(lines.flatMap(listDigitRuns))].sort(
    (left, right) => right.length - left.length,
  );
  const verifiedPayloads = runs
    .flatMap((run) => decodePayloads(run, today))
    .filter(({ chain }) => chain.barcodeLayout?.hasCheckDigit);
  return [...verifiedPayloads, ...runs.flatMap((run) => readUnverifiedPayloads(run, today))];
}
