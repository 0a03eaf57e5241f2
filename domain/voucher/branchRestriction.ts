import { createPhraseMatcher } from '@/domain/voucher/text/fuzzyMatch';
import { foldLine } from '@/domain/voucher/text/textLines';

// The notes quote the voucher, so they are Polish in every app language.
const NAMED_BRANCH_NOTE = 'Wyłącznie w sklepie:';
const ISSUING_BRANCH_NOTE = 'Wyłącznie w sklepie, w którym został wydany';

const ADDRESS_SEARCH_LINE_COUNT = 3;
const MAX_ADDRESS_LENGTH = 120;
const STREET_PATTERN = /\b(?:u[l1it]|al|os|pl)[.,] ?[a-z\d]|^[a-z .,-]{5,} \d{1,3}[a-z]?(?:,|$)/;
const POSTAL_CODE_PATTERN = /\b\d\d ?- ?\d{3},? [a-z]{3}/;
const HEAD_OFFICE_PHRASES = [
  'zniwna 5',
  '62-025 kostrzyn',
  'poznanska 48',
  'jankowice',
  '62-080 tarnowo',
];

const hasBranchWord = createPhraseMatcher(['sklepie']);
const hasRestrictionPhrase = createPhraseMatcher(['wylacznie w sklepie', 'tylko w sklepie']);
const hasIssuingBranchPhrase = createPhraseMatcher(['w ktorym zostal wydany']);

function findAddress(printedLines: readonly string[]): string {
  const lines = printedLines.filter(
    (line) => !HEAD_OFFICE_PHRASES.some((phrase) => foldLine(line).includes(phrase)),
  );
  const addressLines = [STREET_PATTERN, POSTAL_CODE_PATTERN].map((pattern) =>
    lines.find((line) => pattern.test(foldLine(line))),
  );
  return lines
    .filter((line) => addressLines.includes(line))
    .map((line) => line.replace(/^[ |,.]+|[ |,.]+$/g, ''))
    .join(', ')
    .slice(0, MAX_ADDRESS_LENGTH);
}

/** The phrase can start on `previousLine`. The plural "w sklepach" is no restriction. */
function endsRestrictionPhrase(line: string, previousLine = ''): boolean {
  return hasBranchWord(line) && hasRestrictionPhrase(previousLine + line);
}

/** Returns a note when the voucher is valid in one branch only. `printedLines` are not folded. */
export function findBranchRestriction(printedLines: readonly string[]): string | null {
  const lines = printedLines.map(foldLine);
  if (hasIssuingBranchPhrase(lines.join(' '))) return ISSUING_BRANCH_NOTE;

  const phraseIndex = lines.findIndex((line, index) =>
    endsRestrictionPhrase(line, lines[index - 1]),
  );
  if (phraseIndex === -1) return null;

  const [phraseLine = '', ...nextLines] = printedLines.slice(
    phraseIndex,
    phraseIndex + 1 + ADDRESS_SEARCH_LINE_COUNT,
  );
  const [, textAfterPhrase = ''] = /(?:sklepie ?:?|:)(.*)/i.exec(phraseLine) ?? [];
  const address = findAddress([textAfterPhrase, ...nextLines]);
  if (address) return `${NAMED_BRANCH_NOTE} ${address}`;
  // A colon announces an address. Without one, the phrase can name the whole chain.
  return phraseLine.includes(':') ? ISSUING_BRANCH_NOTE : null;
}
