import { getPassStatus } from './passStatus';
import { SECOND_MS, toEpochMs } from './tokyoTime';

/**
 * Returns the instant from which no pass prevents deleting the account, or undefined if none does
 * now. The server decides; this lets the screen explain a refusal before it asks for confirmation.
 *
 * @param {import('../services/schema').components['schemas']['Pass'][]} passes
 */
export function getDeletionAllowedTime(passes, nowMs) {
  const expiryTimes = passes
    .filter((pass) => ['active', 'upcoming'].includes(getPassStatus(pass, nowMs)))
    .map((pass) => toEpochMs(pass.validUntil) + SECOND_MS);
  return expiryTimes.length > 0 ? Math.max(...expiryTimes) : undefined;
}
