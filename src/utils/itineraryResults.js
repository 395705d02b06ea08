import { groupBy } from './groupBy';
import { isTransitLeg } from './leg';
import { getTokyoDate, HOUR_MS, MINUTE_MS, toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */
/** @typedef {{ timeMs?: number, arriveBy: boolean }} SearchTime An absent `timeMs` means now */
/** @typedef {SearchTime & { from: string, to: string, productIds?: string[] }} ItinerarySearch */
/** @typedef {'earlier' | 'later'} PageDirection */

/** @type {SearchTime} */
export const DEPART_NOW = { arriveBy: false };

// Japanese timetables count departures until 3:00 as part of the previous day.
const SERVICE_DAY_START_MS = 3 * HOUR_MS;

/**
 * Returns the time of the search for the page before or after `itineraries`, or null if none of
 * them follows a timetable.
 *
 * @param {Schemas['Itinerary'][]} itineraries
 * @param {PageDirection} direction
 * @returns {SearchTime | null}
 */
export function getAdjacentSearchTime(itineraries, direction) {
  const timetabled = itineraries.filter(hasTransitLeg);
  if (timetabled.length === 0) return null;
  if (direction === 'earlier') {
    const firstArrivalMs = Math.min(...timetabled.map(({ arrive }) => toEpochMs(arrive)));
    return { timeMs: firstArrivalMs - MINUTE_MS, arriveBy: true };
  }
  const lastDepartureMs = Math.max(...timetabled.map(({ depart }) => toEpochMs(depart)));
  return { timeMs: lastDepartureMs + MINUTE_MS, arriveBy: false };
}

/**
 * Adds the itineraries of adjacent pages, in the API's order: earliest departure first, or latest
 * arrival first with `arriveBy`. Every page repeats a plain walk or shuttle ride, which is kept once.
 */
export function mergeItineraries(itineraries, adjacentItineraries, arriveBy) {
  const getSortKey = ({ depart, arrive }) => (arriveBy ? -toEpochMs(arrive) : toEpochMs(depart));
  return groupBy([...itineraries, ...adjacentItineraries.filter(hasTransitLeg)], ({ id }) => id)
    .map(({ items }) => items[0])
    .sort((a, b) => getSortKey(a) - getSortKey(b));
}

/** Returns the id of the one itinerary that is faster than all the others, if there is one. */
export function findFastestItineraryId(itineraries) {
  const [first, second] = [...itineraries].sort((a, b) => a.durationMin - b.durationMin);
  return second && first.durationMin < second.durationMin ? first.id : undefined;
}

export function getServiceDate({ depart }) {
  return getTokyoDate(toEpochMs(depart) - SERVICE_DAY_START_MS);
}

/**
 * Returns the page that holds the last return of `serviceDate`: one whose first item is on that date.
 *
 * @param {Schemas['ItineraryList'][]} pages
 */
export function findPageForServiceDate(pages, serviceDate) {
  return pages.find(({ items }) => items.length > 0 && getServiceDate(items[0]) === serviceDate);
}

/** @returns {SearchTime[]} One search for each service date whose last return `pages` lack */
export function listLastReturnSearchTimes(pages) {
  const itineraries = pages.flatMap(({ items }) => items);
  return groupBy(itineraries, getServiceDate)
    .filter(({ key: serviceDate }) => !findPageForServiceDate(pages, serviceDate))
    .map(({ items }) => ({ timeMs: toEpochMs(items[0].depart), arriveBy: false }));
}

function hasTransitLeg({ legs }) {
  return legs.some(isTransitLeg);
}
