const DIGITS_PATTERN = /^\d+$/;
const DIGIT_GROUP_PATTERN = /\d{4}(?=\d)/g;
const CONTROL_CHARACTER_PATTERN = /[\x00-\x1F\x7F]/g;

// An upper bound for the monospace fonts of both platforms, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.62;
const MIN_FONT_SIZE = 12;

/**
 * Formats `code` for display: a numeric code in groups of four digits, any other code with its
 * control characters, which have no glyph, as spaces.
 */
export function groupCodeDigits(code: string): string {
  return DIGITS_PATTERN.test(code)
    ? code.replace(DIGIT_GROUP_PATTERN, '$& ')
    : code.replace(CONTROL_CHARACTER_PATTERN, ' ');
}

/** Returns the largest font size that keeps `code` on one line. A longer code wraps at the minimum. */
export function fitCodeFontSize(code: string, lineWidth: number, maxFontSize: number): number {
  const fittingFontSize = lineWidth / (groupCodeDigits(code).length * CHARACTER_WIDTH_RATIO);
  return Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, Math.floor(fittingFontSize)));
}
