const DIGITS_PATTERN = /^\d+$/;
const DIGIT_GROUP_PATTERN = /\d{4}(?=\d)/g;
const CONTROL_CHARACTER_PATTERN = /[\x00-\x1F\x7F]/g;

/**
 * Formats `code` for display: a numeric code in groups of four digits, any other code with its
 * control characters, which have no glyph, as spaces.
 */
export function groupCodeDigits(code: string): string {
  return DIGITS_PATTERN.test(code)
    ? code.replace(DIGIT_GROUP_PATTERN, '$& ')
    : code.replace(CONTROL_CHARACTER_PATTERN, ' ');
}
