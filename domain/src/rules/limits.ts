export const MAX_NAME_LENGTH = 100;
export const MAX_TITLE_LENGTH = 80;
export const MAX_REASON_LENGTH = 200;
export const MAX_UPDATE_LENGTH = 120;
export const MAX_UPDATES_PER_DAY = 3;
export const MAX_STAMPS_FOR_GIFT = 30;
export const MAX_ADJUSTMENT = 10_000_000;
export const MAX_MISSED_BILL_AGE_DAYS = 366;
export const PAGE_SIZE = 30;
export const UNDO_WINDOW_SECONDS = 120;
/** After this many days an idempotency key is deleted and can no longer be settled. */
export const ACTION_KEY_RETENTION_DAYS = 30;
