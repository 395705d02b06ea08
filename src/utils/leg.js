import { MINUTE_MS, SECOND_MS, toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */
/** @typedef {Schemas['Leg'] & { state?: Schemas['LegState'] }} Leg `state` comes from /leg-statuses */

/** Bus and train legs have a timetable and a fare. Walks and shuttle rides are estimated and free. */
export function isTransitLeg({ mode }) {
  return mode === 'bus' || mode === 'train';
}

/** @param {Leg} leg */
export function getExpectedDepartureMs({ depart, realtimeDelaySec }) {
  return addDelay(depart, realtimeDelaySec);
}

/** @param {Leg} leg */
export function getExpectedArrivalMs({ arrive, arrivalDelaySec }) {
  return addDelay(arrive, arrivalDelaySec);
}

/** @returns {number} Milliseconds since the epoch */
export function addDelay(scheduledTime, delaySec = 0) {
  return toEpochMs(scheduledTime) + delaySec * SECOND_MS;
}

/** Returns the whole minutes between the clock times of a leg or an itinerary, and at least 1. */
export function getDurationMin({ depart, arrive }) {
  const toMinutes = (time) => Math.floor(toEpochMs(time) / MINUTE_MS);
  return Math.max(1, toMinutes(arrive) - toMinutes(depart));
}
