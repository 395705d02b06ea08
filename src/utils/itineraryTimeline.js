import { getExpectedArrivalMs, getExpectedDepartureMs, isTransitLeg } from './leg';
import { MINUTE_MS, toEpochMs } from './tokyoTime';

/** @typedef {import('./leg').Leg} Leg */

/**
 * @typedef {object} Waypoint A leg's departure or arrival
 * @property {Leg} leg
 * @property {Leg['from']} endpoint
 * @property {string} [stopId]
 * @property {number} scheduledMs
 * @property {number} expectedMs
 */

/** @typedef {{ status: 'comfortable' | 'tight' | 'missed', spareMin: number }} Transfer */

/**
 * @typedef {object} TimelineStep A waypoint and what follows it
 * @property {'walk' | 'ride' | 'transfer' | 'arrival'} kind
 * @property {Waypoint} waypoint
 * @property {Leg} [leg] On a walk or a ride
 * @property {Transfer} [transfer] On the step between a ride and a bus or train
 */

const MIN_COMFORTABLE_TRANSFER_MIN = 4;

/**
 * @param {Leg[]} legs
 * @returns {TimelineStep[]}
 */
export function buildTimeline(legs) {
  const steps = legs.flatMap((leg, index) =>
    leg.mode === 'walk'
      ? [createWalkStep(legs[index - 1], leg, legs[index + 1])]
      : createRideSteps(legs[index - 1], leg),
  );
  return [...steps, { kind: 'arrival', waypoint: createArrival(legs[legs.length - 1]) }];
}

/** @param {Transfer['status']} status */
export function hasTransferWithStatus({ legs }, status) {
  return buildTimeline(legs).some(({ transfer }) => transfer?.status === status);
}

function createWalkStep(previousLeg, leg, nextLeg) {
  if (!previousLeg) return { kind: 'walk', waypoint: createDeparture(leg), leg };
  const walkMs = toEpochMs(leg.arrive) - toEpochMs(leg.depart);
  const transfer = getTransfer(previousLeg, nextLeg, walkMs);
  return { kind: 'walk', waypoint: createArrival(previousLeg), leg, transfer };
}

function createRideSteps(previousLeg, leg) {
  const rideStep = { kind: 'ride', waypoint: createDeparture(leg), leg };
  if (!previousLeg || previousLeg.mode === 'walk' || leg.staysOnBoard) return [rideStep];
  const transfer = getTransfer(previousLeg, leg, 0);
  return [{ kind: 'transfer', waypoint: createArrival(previousLeg), transfer }, rideStep];
}

/** A shuttle is booked to suit the arrival, so only a bus or train can be missed. */
function getTransfer(arrivingLeg, departingLeg, walkMs) {
  if (!departingLeg || !isTransitLeg(departingLeg)) return undefined;
  const spareMs = getExpectedDepartureMs(departingLeg) - getExpectedArrivalMs(arrivingLeg) - walkMs;
  const spareMin = Math.floor(spareMs / MINUTE_MS);
  if (spareMin < 0) return { status: 'missed', spareMin };
  return { status: spareMin < MIN_COMFORTABLE_TRANSFER_MIN ? 'tight' : 'comfortable', spareMin };
}

function createDeparture(leg) {
  const times = { scheduledMs: toEpochMs(leg.depart), expectedMs: getExpectedDepartureMs(leg) };
  return { leg, endpoint: leg.from, stopId: leg.fromStopId, ...times };
}

function createArrival(leg) {
  const times = { scheduledMs: toEpochMs(leg.arrive), expectedMs: getExpectedArrivalMs(leg) };
  return { leg, endpoint: leg.to, stopId: leg.toStopId, ...times };
}
