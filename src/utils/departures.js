import { getTokyoDate, MINUTE_MS, toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']['Departure']} Departure */

const MAX_COUNTDOWN_MIN = 10;

/** @param {Departure} departure */
export function getExpectedTimeMs({ scheduled, realtime }) {
  return toEpochMs(realtime ?? scheduled);
}

export function getDepartureDate(departure) {
  return getTokyoDate(getExpectedTimeMs(departure));
}

/** A loop line serves one stop twice, and every trip repeats on the next day. */
export function getDepartureKey({ tripId, stopId, scheduled }) {
  return `${tripId} ${stopId} ${scheduled}`;
}

/**
 * Returns the departures that have not left, in time order. Unless `isLive` they lose their live
 * times; a known cancellation stays.
 *
 * @param {Departure[]} departures
 */
export function listUpcomingDepartures(departures, nowMs, { isLive }) {
  return departures
    .filter((departure) => countMinutesBetween(nowMs, getExpectedTimeMs(departure)) >= 0)
    .map((departure) => (isLive ? departure : { ...departure, realtime: undefined }))
    .sort((first, second) => getExpectedTimeMs(first) - getExpectedTimeMs(second));
}

/**
 * @param {Departure} departure
 * @returns {{ state: 'cancelled' | 'scheduled' | 'onTime' }
 *   | { state: 'imminent', remainingMin: number }
 *   | { state: 'delayed' | 'early', differenceMin: number }}
 */
export function getDepartureStatus({ scheduled, realtime, cancelled }, nowMs) {
  if (cancelled) return { state: 'cancelled' };
  if (realtime === undefined) return { state: 'scheduled' };

  if (Math.abs(toEpochMs(realtime) - toEpochMs(scheduled)) >= MINUTE_MS) {
    const delayMin = countMinutesBetween(scheduled, realtime);
    return { state: delayMin > 0 ? 'delayed' : 'early', differenceMin: Math.abs(delayMin) };
  }
  const remainingMin = countMinutesBetween(nowMs, realtime);
  return remainingMin <= MAX_COUNTDOWN_MIN
    ? { state: 'imminent', remainingMin }
    : { state: 'onTime' };
}

/** Ignores seconds, so that the result agrees with the two times as displayed. */
function countMinutesBetween(start, end) {
  return Math.floor(toEpochMs(end) / MINUTE_MS) - Math.floor(toEpochMs(start) / MINUTE_MS);
}
