import { groupBy } from './groupBy';
import { toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']['Alert']} Alert */
/** @typedef {{ start: import('./tokyoTime').Instant, end: import('./tokyoTime').Instant }} NoticePeriod Includes both ends */

/**
 * Returns the feed alerts in `alertIds`, and the operator's notices that are active at some time in
 * `noticePeriod`. Identical texts appear once.
 *
 * @param {Alert[]} alerts
 * @param {string[]} alertIds
 * @param {NoticePeriod} [noticePeriod]
 */
export function selectAlerts(alerts, alertIds, noticePeriod) {
  const matchingAlerts = alerts.filter((alert) =>
    alert.source === 'feed'
      ? alertIds.includes(alert.id)
      : noticePeriod && isActiveDuring(alert, noticePeriod),
  );
  const groups = groupBy(matchingAlerts, ({ title, description }) =>
    JSON.stringify([title, description]),
  );
  return groups.map(({ items }) => items[0]);
}

function isActiveDuring({ activePeriods }, period) {
  const overlapsPeriod = ({ start = -Infinity, end = Infinity }) =>
    toEpochMs(start) <= toEpochMs(period.end) && toEpochMs(end) > toEpochMs(period.start);
  return activePeriods.length === 0 || activePeriods.some(overlapsPeriod);
}
