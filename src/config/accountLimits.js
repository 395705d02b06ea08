export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_DELAY_MS = 60_000;
export const CODE_LIFETIME_MS = 600_000;
export const MAX_NAME_LENGTH = 60;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;
