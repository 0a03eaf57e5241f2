const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes diacritics. NFD does not decompose `ł`, so it is mapped separately. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARK_PATTERN, '').replace(/ł/g, 'l');
}

/** Compares by code unit, which sorts calendar dates and timestamps chronologically. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
