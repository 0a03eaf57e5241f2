const DIGIT_LOOKALIKES: Record<string, string> = {
  o: '0',
  q: '0',
  e: '0',
  '©': '0',
  '@': '0',
  ø: '0',
  i: '1',
  l: '1',
  z: '2',
  s: '5',
  g: '6',
  b: '8',
};
const SIMILAR_DIGIT_GROUPS = ['0689', '3589', '56', '147', '27'];

/** A regular expression class for a digit in folded text, or a character that is misread for one. */
export const DIGIT = `[\\d${Object.keys(DIGIT_LOOKALIKES).join('')}]`;

/** Asserts that a number can start here: not inside another number, nor at the end of a word. */
export const NUMBER_START = '(?:(?<![a-z\\d])|(?<!\\d)(?=\\d))';

/** Replaces the characters of `DIGIT` with the digits that they resemble. */
export function repairDigits(text: string): string {
  return text.replace(/\D/g, (character) => DIGIT_LOOKALIKES[character] ?? character);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Compares strings of equal length. A digit costs 1 when it is replaced by a similar one, else 2. */
export function getMisreadCost(printedText: string, recognizedText: string): number {
  return [...printedText].reduce((cost, printedDigit, index) => {
    const recognizedDigit = recognizedText.charAt(index);
    if (printedDigit === recognizedDigit) return cost;
    const isSimilar = SIMILAR_DIGIT_GROUPS.some(
      (group) => group.includes(printedDigit) && group.includes(recognizedDigit),
    );
    return cost + (isSimilar ? 1 : 2);
  }, 0);
}
