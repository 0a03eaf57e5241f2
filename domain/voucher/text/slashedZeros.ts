// Receipt fonts draw zero with a slash or a dot, which recognition reads as 6, 8, 9, @ or Ø.

// The unit price 0.50, the year 202x in a date, or a symbol inside a number.
const MISREAD_ZERO_PATTERN = /\b[0689][.,]5[689]|[.-]2[689]2\d\b|\b2[689]2\d-\d\d-|\d[@ø]|[@ø]\d/;

/** Unconfirmed, such an amount is more often a leading zero that was misread. */
export const MIN_SUSPECT_GROSZE = 6000;

/** True when the folded `lines` show a misread zero, so that any 6, 8 or 9 in them is doubtful. */
export function hasMisreadZeros(lines: readonly string[]): boolean {
  return lines.some((line) => MISREAD_ZERO_PATTERN.test(line));
}

export function restoreZeros(digits: string): string {
  return digits.replace(/[689]/g, '0');
}

/** True when `recognized` equals `expected`, or has 6, 8 or 9 for zeros of it, leading ones too. */
export function matchesWithMisreadZeros(expected: number, recognized: number): boolean {
  const recognizedDigits = String(recognized);
  const expectedDigits = String(expected).padStart(recognizedDigits.length, '0');
  const restoredDigits = restoreZeros(recognizedDigits);
  return [...expectedDigits].every(
    (digit, index) => digit === recognizedDigits[index] || digit === restoredDigits[index],
  );
}
