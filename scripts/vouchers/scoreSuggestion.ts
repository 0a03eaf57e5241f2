import type { SyntheticVoucher } from '@/scripts/vouchers/generateVouchers';
import type { CouponSuggestion } from '@/types/couponSuggestion';

type FieldOutcome = 'correct' | 'empty' | 'wrong';

export interface SuggestionScore {
  /** The store, the amount, the issue date and the expiry date. */
  fieldOutcomes: FieldOutcome[];
  codeOutcome: FieldOutcome;
}

function compareField<Value>(actual: Value | null, expected: Value): FieldOutcome {
  if (actual === null) return 'empty';
  return actual === expected ? 'correct' : 'wrong';
}

export function scoreSuggestion(
  actual: CouponSuggestion,
  { expectedFields: expected, barcode }: SyntheticVoucher,
): SuggestionScore {
  return {
    fieldOutcomes: [
      compareField(
        actual.customStore ?? actual.networkId,
        expected.customStore ?? expected.networkId,
      ),
      compareField(actual.amountGrosze, expected.amountGrosze),
      compareField(actual.issueDate, expected.issueDate),
      compareField(actual.expiryDate, expected.expiryDate),
    ],
    codeOutcome: compareField(actual.code, barcode.code),
  };
}

function formatRate<Value>(values: readonly Value[], countedValue: Value): string {
  const count = values.filter((value) => value === countedValue).length;
  return `${((100 * count) / values.length).toFixed(1)}%`;
}

/** Returns one row of the result table. */
export function summarizeScores(
  scores: readonly SuggestionScore[],
): Record<string, string | number> {
  const completionFlags = scores.map((score) =>
    score.fieldOutcomes.every((outcome) => outcome === 'correct'),
  );
  const fieldOutcomes = scores.flatMap((score) => score.fieldOutcomes);
  const codeOutcomes = scores.map((score) => score.codeOutcome);
  return {
    Inputs: scores.length,
    'All four correct': formatRate(completionFlags, true),
    'Fields correct': formatRate(fieldOutcomes, 'correct'),
    'Fields empty': formatRate(fieldOutcomes, 'empty'),
    'Fields wrong': formatRate(fieldOutcomes, 'wrong'),
    'Code correct': formatRate(codeOutcomes, 'correct'),
    'Code wrong': formatRate(codeOutcomes, 'wrong'),
  };
}
