import { createPhraseMatcher, getSkeleton } from '@/domain/voucher/text/fuzzyMatch';
import { foldLine } from '@/domain/voucher/text/textLines';

// The notes quote the voucher, so they are Polish in every app language.
const NAMED_BRANCH_NOTE = 'Wyłącznie w sklepie:';
const ISSUING_BRANCH_NOTE = 'Wyłącznie w sklepie, w którym został wydany';

const ADDRESS_SEARCH_LINE_COUNT = 3;
const LETTER = '[A-Za-zÀ-ž]';
const CAPITALIZED_WORD = `[A-ZĆŁŚŹŻ]${LETTER}{2,20}`;
const HOUSE_NUMBER = '\\d{1,3}[A-Za-z]?(?:[/-]\\d{1,3})?';
const POSTAL_CODE = '\\b\\d\\d ?- ?\\d{3}';
const PROPER_NAME = `${CAPITALIZED_WORD}(?:[ -]${CAPITALIZED_WORD}){0,2}`;
const STREET_PREFIX = '\\b(?:[uU][l1Iit|]|UL|[aAP]l|pl|AL|[oO]s|OS)[., ] ?';
const STREET_NAME = `(?:\\d{1,2}(?:-go)? )?${LETTER}(?:${LETTER}|[ .-]){3,40}`;
// "ul. 3 Maja 12"
const PREFIXED_STREET = `${STREET_PREFIX}${STREET_NAME}${HOUSE_NUMBER}(?=[ ,.]|$)`;
// "Grunwaldzka 108"
const BARE_STREET = `(?<=^|, )${PROPER_NAME} ${HOUSE_NUMBER}(?=,|$| ${POSTAL_CODE})`;
// A town without a postal code can precede or follow the street.
const STREET_PATTERN = new RegExp(
  `(?:^${PROPER_NAME}, )?(?:${PREFIXED_STREET}|${BARE_STREET})(?:, ${PROPER_NAME})?`,
);
const TOWN_PATTERN = new RegExp(`${POSTAL_CODE},? ?${PROPER_NAME}`);
// "Tomra 9" has the form of a street and a house number.
const MACHINE_MODEL_PATTERN = /tomra/i;
// "od dnia, w którym został wydany" starts the period and names no branch.
const ISSUE_DAY_PATTERN = /dni[au]\W+w kt/;

const hasHeadOfficePhrase = createPhraseMatcher([
  'zniwna 5',
  '62-025 kostrzyn',
  '48 jankowice',
  '62-080 tarnowo',
]);
const hasBranchWord = createPhraseMatcher(['sklepie']);
const hasRestrictionPhrase = createPhraseMatcher(['wylacznie w sklepie', 'tylko w sklepie']);
const hasIssuingBranchPhrase = createPhraseMatcher([
  'w ktorym zostal wydany',
  'sklepie w ktorym zostal',
]);

function isHeadOfficeLine(line: string): boolean {
  // Many towns have a Poznańska street, so a fuzzy match of it would hide branches.
  return hasHeadOfficePhrase(line) || getSkeleton(line).includes(getSkeleton('poznanska 48'));
}

/** Returns the street and the town without the noise around them. */
function findAddress(printedLines: readonly string[]): string {
  const lines = printedLines.filter(
    (line) => !isHeadOfficeLine(foldLine(line)) && !MACHINE_MODEL_PATTERN.test(line),
  );
  const [street, town] = [STREET_PATTERN, TOWN_PATTERN].map((pattern) =>
    lines.map((line) => pattern.exec(line.trim())?.[0]).find(Boolean),
  );
  return [street, town].filter(Boolean).join(', ');
}

/** The phrase can start on `previousLine`. The plural "w sklepach" is no restriction. */
function endsRestrictionPhrase(line: string, previousLine = ''): boolean {
  return hasBranchWord(line) && hasRestrictionPhrase(previousLine + line);
}

/** Returns a note when the voucher is valid in one branch only. `printedLines` are not folded. */
export function findBranchRestriction(printedLines: readonly string[]): string | null {
  const lines = printedLines.map(foldLine);
  const text = lines.join(' ');
  if (hasIssuingBranchPhrase(text) && !ISSUE_DAY_PATTERN.test(text)) return ISSUING_BRANCH_NOTE;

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
