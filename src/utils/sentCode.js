import { CODE_LIFETIME_MS, CODE_RESEND_DELAY_MS } from '../config/accountLimits';

/** @typedef {{ email: string, sentAtMs: number }} SentCode The latest request for a sign-in code */

/** @param {SentCode | null} sentCode */
export function canEnterCode(sentCode, nowMs) {
  return sentCode !== null && nowMs < sentCode.sentAtMs + CODE_LIFETIME_MS;
}

/** @param {SentCode} sentCode */
export function getResendDelayMs({ sentAtMs }, nowMs) {
  return sentAtMs + CODE_RESEND_DELAY_MS - nowMs;
}
