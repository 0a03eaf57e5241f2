import { countDigits, DIGIT, NUMBER_START, repairDigits } from '@/domain/voucher/text/digits';

// "zł" is misread as zl, zt, z1, 2l and so on. "21" counts only when it touches the number.
const CURRENCY_SUFFIX = '(?: ?(?:z[lti1|!fd]?|2[lti]|pln)(?![a-z]{2})|[27]1(?!\\d))';
// Dates and times continue with a separator and a digit on either side.
const AMOUNT_PATTERN = new RegExp(
  `(?<!\\d[.,:/-])${NUMBER_START}(${DIGIT}{1,3}?)(?:( ?[.,]{1,2} ?)|[ :;'-]?(?=${DIGIT}[0o]))(${DIGIT}{2})` +
    `(?:(${CURRENCY_SUFFIX})|(?![\\d%]|[.,:/-] ?\\d))`,
  'g',
);
const CURRENCY_PREFIX_PATTERN = /(?<![a-z])p ?[li1|] ?[nhm]\W{0,3}$/;

const MIN_LEGIBLE_DIGIT_COUNT = 2;

export interface AmountToken {
  grosze: number;
  /** False when the last two digits are only assumed to be the grosze. */
  hasSeparator: boolean;
  hasCurrencyPrefix: boolean;
  hasCurrencySuffix: boolean;
  /** The part of the line between the previous amount and this one. */
  textBefore: string;
  textAfter: string;
}

/** Returns the numbers of a folded line that can be złoty amounts. */
export function findAmountTokens(line: string): AmountToken[] {
  const tokens: AmountToken[] = [];
  let previousEnd = 0;
  for (const match of line.matchAll(AMOUNT_PATTERN)) {
    const [text, zlotyDigits = '', separator, groszeDigits = '', currency] = match;
    const digits = zlotyDigits + groszeDigits;
    // Noise spells many numbers, so one that is mostly letters needs the grosze of a deposit.
    const isLegible = countDigits(digits) >= MIN_LEGIBLE_DIGIT_COUNT;
    if (!isLegible && !(separator && /^[05]0$/.test(repairDigits(groszeDigits)))) continue;
    const textBefore = line.slice(previousEnd, match.index);
    previousEnd = match.index + text.length;
    tokens.push({
      grosze: Number(repairDigits(digits)),
      hasSeparator: separator !== undefined,
      hasCurrencyPrefix: CURRENCY_PREFIX_PATTERN.test(textBefore),
      hasCurrencySuffix: currency !== undefined,
      textBefore,
      textAfter: line.slice(previousEnd),
    });
  }
  return tokens;
}
