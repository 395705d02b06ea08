import { applyLegStatuses, removeDelays } from './itineraryRealtime';
import { isTransitLeg } from './leg';
import { getTokyoDate, toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * An itinerary with everything that Route Detail shows beside it.
 *
 * @typedef {object} Trip
 * @property {Schemas['Itinerary']} itinerary
 * @property {Schemas['Itinerary']} [lastReturnItinerary]
 * @property {import('./noReturnReason').NoReturnReason} [noReturnReason]
 * @property {import('../stores/placeStore').SelectedPlace} origin
 * @property {import('../stores/placeStore').SelectedPlace} destination
 * @property {Schemas['LocalizedText']} attribution
 */

/** @returns {Trip} The last way back as a trip of its own */
export function createReturnTrip({ lastReturnItinerary, origin, destination, attribution }) {
  return { itinerary: lastReturnItinerary, origin: destination, destination: origin, attribution };
}

/** @param {Pick<Trip, 'itinerary' | 'lastReturnItinerary'>} trip */
export function arrivesAfterLastReturn({ itinerary, lastReturnItinerary }) {
  if (!lastReturnItinerary) return false;
  return toEpochMs(itinerary.arrive) > toEpochMs(lastReturnItinerary.depart);
}

/** A trip is over after the date on which both of its itineraries have arrived. */
export function isTripOver(trip, nowMs) {
  return listItineraries(trip).every(({ arrive }) => getTokyoDate(arrive) < getTokyoDate(nowMs));
}

/** Returns the ids that /leg-statuses takes. */
export function listTripLegIds(trip) {
  return listItineraries(trip).flatMap(({ legs }) => legs.filter(isTransitLeg).map(({ id }) => id));
}

/** @param {Schemas['LegStatus'][]} statuses One for each id of listTripLegIds */
export function applyTripStatuses(trip, statuses) {
  return updateItineraries(trip, (itinerary) => applyLegStatuses(itinerary, statuses));
}

export function removeTripDelays(trip) {
  return updateItineraries(trip, removeDelays);
}

function listItineraries({ itinerary, lastReturnItinerary }) {
  return lastReturnItinerary ? [itinerary, lastReturnItinerary] : [itinerary];
}

function updateItineraries(trip, updateItinerary) {
  return {
    ...trip,
    itinerary: updateItinerary(trip.itinerary),
    lastReturnItinerary: trip.lastReturnItinerary && updateItinerary(trip.lastReturnItinerary),
  };
}
