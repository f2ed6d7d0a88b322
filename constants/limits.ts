export const MAX_RULE_COUNT = 500;
export const MAX_RULE_NAME_LENGTH = 60;
export const MAX_CONDITIONS_PER_RULE = 20;
export const MAX_QUESTION_LENGTH = 200;

export const MAX_SPAM_ENTRY_COUNT = 5_000;
export const MAX_PATTERN_INPUT_LENGTH = 10_000;
export const MAX_PATTERN_DIGIT_COUNT = 20;
export const MIN_RANGE_DIGIT_COUNT = 3;
export const MAX_NOTE_LENGTH = 200;

export const MAX_LIST_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_BACKUP_FILE_BYTES = 10 * 1024 * 1024;

export const TRIAL_DAYS = 30;
export const SNACKBAR_TIMEOUT_MS = 5_000;
export const QUESTION_TIMEOUT_MS = 10_000;
/** A second call sooner than this is an automatic redial and does not count as a repeat. */
export const MIN_REPEAT_INTERVAL_MS = 15_000;
