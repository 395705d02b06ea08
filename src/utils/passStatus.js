import { getTokyoInstant, SECOND_MS, toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * Returns the status at `nowMs`. `pass.status` is only the status at the last sync.
 *
 * @param {Schemas['Pass']} pass
 * @param {number} nowMs
 * @returns {Schemas['PassStatus']}
 */
export function getPassStatus(pass, nowMs) {
  if (pass.status === 'refunded' || pass.status === 'expired') return pass.status;
  if (nowMs < getTokyoInstant(pass.validFrom)) return 'upcoming';
  // validUntil names the last valid second, and all of that second counts.
  return nowMs < toEpochMs(pass.validUntil) + SECOND_MS ? 'active' : 'expired';
}
