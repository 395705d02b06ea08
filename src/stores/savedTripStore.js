import { createPersistedStore } from './createPersistedStore';
import { toEpochMs } from '../utils/tokyoTime';
import { isTripOver, removeTripDelays } from '../utils/trip';

/** The trips that the visitor has saved, by departure time. A trip's id is its itinerary's. */
export function createSavedTripStore(storage) {
  return createPersistedStore({ storage, name: 'savedTrips', version: 1 }, (set) => ({
    /** @type {import('../utils/trip').Trip[]} */
    trips: [],

    /** Stores `trip` with its scheduled times, and drops the trips that are over at `nowMs`. */
    saveTrip: (trip, nowMs) =>
      set(({ trips }) => ({
        trips: omitTrip(trips, trip.itinerary.id)
          .filter((savedTrip) => !isTripOver(savedTrip, nowMs))
          .concat(removeTripDelays(trip))
          .sort((a, b) => toEpochMs(a.itinerary.depart) - toEpochMs(b.itinerary.depart)),
      })),

    removeTrip: (tripId) => set(({ trips }) => ({ trips: omitTrip(trips, tripId) })),
  }));
}

function omitTrip(trips, tripId) {
  return trips.filter(({ itinerary }) => itinerary.id !== tripId);
}
