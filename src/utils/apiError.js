import { MINUTE_MS, toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']['Error']} ErrorBody */

/** A server's refusal, or one of the client's own codes: `offline` and `timeout`. */
export class ApiError extends Error {
  /**
   * @param {ErrorBody} body
   * @param {number} [status] Absent when the server's answer never arrived
   */
  constructor({ code, reason, field, retryAt }, status) {
    super(reason);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.retryAt = retryAt;
    this.status = status;
  }
}

/**
 * Returns the text that a visitor sees for any error. A code that this version of the app does not
 * know shows the server's reason.
 *
 * @param {unknown} error
 * @param {import('i18next').TFunction} t
 */
export function getErrorMessage(error, t) {
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  const translation = t(`errors.${error.code}`, { defaultValue: '' });
  return translation || error.message;
}

/** Returns the first whole minute after a rate limit ends, or undefined for any other error. */
export function getRateLimitEndMs({ code, retryAt }) {
  if (code !== 'rate_limited' || !retryAt) return undefined;
  return Math.ceil(toEpochMs(retryAt) / MINUTE_MS) * MINUTE_MS;
}
