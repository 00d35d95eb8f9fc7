/** FlashList would otherwise scroll to keep a new first row out of view. */
export const KEEP_OFFSET = { disabled: true };
