import { hasTransferWithStatus } from './itineraryTimeline';
import { getDurationMin, getExpectedArrivalMs, getExpectedDepartureMs, isTransitLeg } from './leg';
import { toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * Returns the itinerary with the states, delays and alerts of `statuses`.
 *
 * @param {Schemas['Itinerary']} itinerary
 * @param {Schemas['LegStatus'][]} statuses
 */
export function applyLegStatuses(itinerary, statuses) {
  return updateTransitLegs(itinerary, (leg) => {
    const status = statuses.find(({ id }) => id === leg.id);
    return { ...replaceDelays(leg, status), state: status.state, alertIds: status.alertIds };
  });
}

/** Returns the itinerary with scheduled times. A known cancellation stays. */
export function removeDelays(itinerary) {
  return updateTransitLegs(itinerary, (leg) => replaceDelays(leg, {}));
}

/** @returns {Schemas['LegState'] | 'missedTransfer'} */
export function getItineraryState(itinerary) {
  const legStates = itinerary.legs.map(({ state }) => state);
  if (legStates.includes('cancelled')) return 'cancelled';
  if (legStates.includes('unknown')) return 'unknown';
  return hasTransferWithStatus(itinerary, 'missed') ? 'missedTransfer' : 'running';
}

/** Returns the departure delay that is furthest from 0, or undefined without live data. */
export function getLargestDelaySec({ legs }) {
  return legs
    .map(({ realtimeDelaySec }) => realtimeDelaySec)
    .filter((delaySec) => delaySec !== undefined)
    .sort((a, b) => Math.abs(b) - Math.abs(a))[0];
}

/** A status has no delays for intermediate stops, so a changed leg gives them its departure delay. */
function replaceDelays(leg, { realtimeDelaySec, arrivalDelaySec }) {
  const isUnchanged =
    leg.realtimeDelaySec === realtimeDelaySec && leg.arrivalDelaySec === arrivalDelaySec;
  if (isUnchanged && realtimeDelaySec !== undefined) return leg;
  const intermediateStops = leg.intermediateStops.map((stop) => ({ ...stop, realtimeDelaySec }));
  return { ...leg, realtimeDelaySec, arrivalDelaySec, intermediateStops };
}

/** A walk or shuttle leg moves with the transit leg before it, or else with the first one. */
function updateTransitLegs(itinerary, updateLeg) {
  const firstTransitLeg = itinerary.legs.find(isTransitLeg);
  if (!firstTransitLeg) return itinerary;

  const departureShiftMs =
    getExpectedDepartureMs(updateLeg(firstTransitLeg)) - getExpectedDepartureMs(firstTransitLeg);
  let shiftMs = departureShiftMs;
  const legs = [];
  for (const leg of itinerary.legs) {
    if (isTransitLeg(leg)) {
      const updatedLeg = updateLeg(leg);
      shiftMs = getExpectedArrivalMs(updatedLeg) - getExpectedArrivalMs(leg);
      legs.push(updatedLeg);
    } else {
      legs.push({ ...leg, ...shiftTimes(leg, shiftMs, shiftMs) });
    }
  }

  if (departureShiftMs === 0 && shiftMs === 0) return { ...itinerary, legs };
  const times = shiftTimes(itinerary, departureShiftMs, shiftMs);
  return { ...itinerary, ...times, durationMin: getDurationMin(times), legs };
}

function shiftTimes({ depart, arrive }, departureShiftMs, arrivalShiftMs) {
  return {
    depart: new Date(toEpochMs(depart) + departureShiftMs).toISOString(),
    arrive: new Date(toEpochMs(arrive) + arrivalShiftMs).toISOString(),
  };
}
