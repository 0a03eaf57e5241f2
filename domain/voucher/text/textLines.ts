import { foldText } from '@/utils/text';

// Several times the length of a voucher with background noise. It bounds the time of every parser.
const MAX_TEXT_LENGTH = 10_000;

// These resemble a digit in one letter case only, so they are replaced before folding.
const CASED_LOOKALIKES: Record<string, string> = {
  D: '0',
  '|': '1',
  A: '4',
  b: '6',
  T: '7',
  g: '9',
};
const CASED_LOOKALIKE_PATTERN =
  /(?<=\d)[DAbTg](?![A-Za-z])|(?<![A-Za-z])[DAbTg](?=[.,]?\d)|(?<=\d)\|(?=\d)/g;

/** Returns the lines that hold a letter or a digit, with whitespace collapsed. */
export function cleanTextLines(textLines: readonly string[]): string[] {
  return textLines
    .join('\n')
    .slice(0, MAX_TEXT_LENGTH)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => /[a-z\d]/i.test(line));
}

/** Removes case and diacritics, and maps typographic punctuation to ASCII. */
export function foldLine(line: string): string {
  return foldText(
    line.replace(CASED_LOOKALIKE_PATTERN, (character) => CASED_LOOKALIKES[character] ?? character),
  )
    .replace(/[‐-―−~]/g, '-')
    .replace(/[„‚]/g, ',')
    .replace(/[·•]/g, '.')
    .replace(/[×\u0445]/g, 'x');
}
