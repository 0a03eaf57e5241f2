export const MAX_AMOUNT_GROSZE = 99_999;
export const MAX_CODE_LENGTH = 200;
export const MAX_CUSTOM_STORE_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;
export const DEFAULT_VALIDITY_DAYS = 30;
export const UNDO_TIMEOUT_MS = 5000;
