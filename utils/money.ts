const TYPED_AMOUNT_PATTERN = /^(?:pln)?\s*(\d*)\s*(?:[.,]\s*(\d{0,2}))?\s*(?:z[łl]\.?|pln)?$/;

/** Parses a typed złoty amount such as `3`, `3,5`, `.50` or `3,50 zł`. Returns null for other text. */
export function parseGrosze(text: string): number | null {
  const [, zlotyDigits = '', groszeDigits = ''] =
    TYPED_AMOUNT_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (zlotyDigits === '' && groszeDigits === '') return null;
  return Number(zlotyDigits) * 100 + Number(groszeDigits.padEnd(2, '0'));
}

export function sumGrosze(items: readonly { amountGrosze: number }[]): number {
  return items.reduce((totalGrosze, item) => totalGrosze + item.amountGrosze, 0);
}
