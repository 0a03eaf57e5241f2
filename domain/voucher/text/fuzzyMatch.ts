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

/** Turns `row`, the first row of a Levenshtein matrix, into its last row. */
function fillDistanceRow(text: string, pattern: string, row: number[]): number[] {
  for (const patternCharacter of pattern) {
    let diagonal = Infinity;
    let left = Infinity;
    for (let column = 0; column < row.length; column += 1) {
      const above = row[column] ?? Infinity;
      left = text[column - 1] === patternCharacter ? diagonal : Math.min(diagonal, above, left) + 1;
      row[column] = left;
      diagonal = above;
    }
  }
  return row;
}

/** A fast filter: of `maxErrorCount` + 1 pieces of `pattern`, an occurrence keeps one intact. */
function containsIntactPiece(text: string, pattern: string, maxErrorCount: number): boolean {
  const pieceLength = Math.floor(pattern.length / (maxErrorCount + 1));
  for (let start = 0; start + pieceLength <= pattern.length; start += pieceLength) {
    if (text.includes(pattern.slice(start, start + pieceLength))) return true;
  }
  return false;
}

export function getEditDistance(text: string, pattern: string): number {
  const firstRow = Array.from({ length: text.length + 1 }, (_, column) => column);
  return fillDistanceRow(text, pattern, firstRow)[text.length] ?? 0;
}

/** Returns the error count of the best occurrence of one skeleton in another, or null for none. */
export function findSubstringErrorCount(text: string, pattern: string): number | null {
  if (text.includes(pattern)) return 0;
  if (pattern.length < MIN_FUZZY_LENGTH) return null;
  const maxErrorCount = Math.floor((pattern.length - 1) / CHARACTERS_PER_ERROR);
  if (!containsIntactPiece(text, pattern, maxErrorCount)) return null;
  // A first row of zeros lets the occurrence start at any column.
  const firstRow = new Array<number>(text.length + 1).fill(0);
  const errorCount = fillDistanceRow(text, pattern, firstRow).reduce((left, right) =>
    Math.min(left, right),
  );
  return errorCount <= maxErrorCount ? errorCount : null;
}

/** Returns a test for whether folded text holds one of `phrases`, even split or misread. */
export function createPhraseMatcher(phrases: readonly string[]): (foldedText: string) => boolean {
  const patterns = phrases.map(getSkeleton);
  return (foldedText) => {
    const skeleton = getSkeleton(foldedText);
    return patterns.some((pattern) => findSubstringErrorCount(skeleton, pattern) !== null);
  };
}
