import { DIGIT } from '@/domain/voucher/text/digits';
import { createPhraseMatcher } from '@/domain/voucher/text/fuzzyMatch';

const LABEL_LENGTH = 40;
// In "ważny 30 dni od dnia" or "do wykorzystania w sklepie", a label's words introduce no date.
const LABEL_END_PATTERN = /\d.? ?d ?[nmh]|wazny \d|\bod d(?:nia|aty)|sklep|kasie/;

const TIME = `${DIGIT}{2} ?[:.] ?${DIGIT}{2}`;
// A time with seconds can be detached on the previous line.
const TIME_BEFORE_PATTERN = new RegExp(
  `${TIME} ?[:.] ?${DIGIT}{2}\\W{0,3}$|\\d[:;]\\d\\d\\S{0,3}[^\\w\\n]{0,3}$`,
);
const TIME_AFTER_PATTERN = new RegExp(`^[ ,-]{0,4}${TIME}`);

const hasIssueLabel = createPhraseMatcher([
  'wydruku',
  'wystawienia',
  'wystawiono',
  'wydania',
  'wydano',
]);
const hasExpiryLabel = createPhraseMatcher([
  'do dnia',
  'waznosci',
  'wazny do',
  'wykorzystania',
  'zrealizuj do',
]);

export function hasDateLabel(text: string): boolean {
  return hasExpiryLabel(text) || hasIssueLabel(text);
}

/** Returns the kind of date that the end of `textBefore` announces. */
export function findLabelRole(textBefore: string): 'issue' | 'expiry' | null {
  const label = textBefore.slice(-LABEL_LENGTH).split(LABEL_END_PATTERN).at(-1) ?? '';
  if (/wazny od:? ?$/.test(label)) return 'issue';
  if (/\bdo:? $/.test(label) || hasExpiryLabel(label)) return 'expiry';
  return hasIssueLabel(label) ? 'issue' : null;
}

/** Only the issue date is printed with a time. */
export function hasAdjacentTime(textBefore: string, textAfter: string): boolean {
  return (
    TIME_BEFORE_PATTERN.test(textBefore.slice(-LABEL_LENGTH)) || TIME_AFTER_PATTERN.test(textAfter)
  );
}
