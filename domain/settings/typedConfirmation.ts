import { foldText } from '@/utils/text';

const NON_ALPHANUMERIC_PATTERN = /[^a-z0-9]/g;

/** Ignores case and diacritics, and the spaces, quotes and full stops that keyboards add. */
export function isConfirmationTyped(typedText: string, expectedWord: string): boolean {
  return foldText(typedText).replace(NON_ALPHANUMERIC_PATTERN, '') === foldText(expectedWord);
}
