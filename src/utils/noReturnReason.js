import { getDistanceMeters } from './geo';

/** @typedef {'noService' | 'needsShuttle' | 'notOnPass'} NoReturnReason */

// The server's walking rule. It reports no last return between places that are a walk apart.
const WALK_DETOUR_FACTOR = 1.3;
const MAX_WALK_METERS = 1_500;

/**
 * Returns why a trip has no last return, or undefined when it has one or the way back is a walk.
 *
 * @param {import('./trip').Trip} trip
 * @param {{ isPassOnly: boolean }} options `isPassOnly` if the search was limited to held passes
 * @returns {NoReturnReason | undefined}
 */
export function getNoReturnReason(trip, { isPassOnly }) {
  const { itinerary, lastReturnItinerary, origin, destination } = trip;
  const walkMeters = WALK_DETOUR_FACTOR * getDistanceMeters(origin, destination);
  if (lastReturnItinerary || walkMeters <= MAX_WALK_METERS) return undefined;
  // A last return never has a shuttle leg, because a booking can be rejected.
  if (itinerary.legs.some(({ mode }) => mode === 'shuttle')) return 'needsShuttle';
  return isPassOnly ? 'notOnPass' : 'noService';
}
