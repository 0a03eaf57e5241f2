const CANONICAL_GLYPHS: Record<string, string> = {
  0: 'o',
  q: 'o',
  1: 'i',
  l: 'i',
  '!': 'i',
  '|': 'i',
  2: 'z',
  4: 'a',
  5: 's',
  8: 'b',
  g: 'c',
  v: 'u',
  w: 'u',
};
const CHARACTERS_PER_ERROR = 4;
const MIN_FUZZY_LENGTH = 6;

/** Drops the spaces and punctuation of folded text and merges characters that look alike. */
export function getSkeleton(foldedText: string): string {
  return foldedText
    .replace(/[^a-z\d!|]/g, '')
    .replace(/./g, (character) => CANONICAL_GLYPHS[character] ?? character);
}

/** Returns the last row of the Levenshtein matrix whose first row is `firstRow`. */
function computeDistanceRow(text: string, pattern: string, firstRow: number[]): number[] {
  let row = firstRow;
  for (let patternIndex = 0; patternIndex < pattern.length; patternIndex += 1) {
    let diagonal = Infinity;
    let left = Infinity;
    row = row.map((above, column) => {
      const substitutionCost = text[column - 1] === pattern[patternIndex] ? 0 : 1;
      left = Math.min(diagonal + substitutionCost, above + 1, left + 1);
      diagonal = above;
      return left;
    });
  }
  return row;
}

export function getEditDistance(text: string, pattern: string): number {
  const firstRow = Array.from({ length: text.length + 1 }, (_, column) => column);
  return computeDistanceRow(text, pattern, firstRow)[text.length] ?? 0;
}

/** Returns the error count of the best occurrence of one skeleton in another, or null for none. */
export function findSubstringErrorCount(text: string, pattern: string): number | null {
  if (text.includes(pattern)) return 0;
  if (pattern.length < MIN_FUZZY_LENGTH) return null;
  // A first row of zeros lets the occurrence start at any column.
  const firstRow = new Array<number>(text.length + 1).fill(0);
  const errorCount = computeDistanceRow(text, pattern, firstRow).reduce((left, right) =>
    Math.min(left, right),
  );
  return errorCount < pattern.length / CHARACTERS_PER_ERROR ? errorCount : null;
}

/** True when `foldedText` holds one of `phrases`, despite split words and misread characters. */
export function containsPhrase(foldedText: string, phrases: readonly string[]): boolean {
  const skeleton = getSkeleton(foldedText);
  return phrases.some((phrase) => findSubstringErrorCount(skeleton, getSkeleton(phrase)) !== null);
}
