import {
  createBusLeg,
  createItinerary,
  createShuttleLeg,
  createTimestamp,
  createTrainLeg,
  createWalkLeg,
} from './itineraryFixtures';
import { createResponse } from './responses';
import { TIMETABLE_ATTRIBUTION } from './stops';

const kawazuStop = {
  stopId: 'izu:kawazu',
  name: { en: 'Kawazu', ja: '河津' },
  arrive: createTimestamp('10:27'),
  approximate: false,
};

function reverseLeg({ from, to, fromStopId, toStopId, ...leg }) {
  return {
    ...leg,
    from: to,
    to: from,
    fromStopId: toStopId,
    toStopId: fromStopId,
    headsign: from.name,
  };
}

/** From Izu-Kogen to Shimoda Aquarium, and back. */
export const itineraries = {
  trainAndBus: createItinerary(
    createTrainLeg('09:57', '10:41', { intermediateStops: [kawazuStop] }),
    createWalkLeg('10:41', '10:43'),
    createBusLeg('10:50', '10:57'),
  ),
  trainAndShuttle: createItinerary(
    createTrainLeg('10:21', '11:02'),
    createShuttleLeg('11:04', '11:12'),
  ),
  lastReturn: createItinerary(
    ...[
      createBusLeg('17:12', '17:19'),
      createWalkLeg('17:19', '17:21'),
      createTrainLeg('17:40', '18:24'),
    ].map(reverseLeg),
  ),
};

function getLegStatus(state, id) {
  const { items, lastReturnItinerary } = state.itineraryList;
  const leg = [...items, lastReturnItinerary]
    .flatMap((itinerary) => itinerary?.legs ?? [])
    .find((candidate) => candidate.id === id);
  const { realtimeDelaySec, arrivalDelaySec, alertIds = [] } = leg ?? {};
  return {
    id,
    state: 'running',
    realtimeDelaySec,
    arrivalDelaySec,
    alertIds,
    ...state.legUpdateById[id],
  };
}

export const itinerariesResource = {
  createState: () => ({
    /** The answer to every search. */
    itineraryList: {
      items: [itineraries.trainAndBus, itineraries.trainAndShuttle],
      lastReturnItinerary: itineraries.lastReturn,
    },
    /** The fields of a LegStatus that have changed since the search. */
    legUpdateById: {},
  }),

  routes: {
    'GET /itineraries': ({ state }) =>
      createResponse({ ...state.itineraryList, attribution: TIMETABLE_ATTRIBUTION }),

    'GET /leg-statuses': ({ state, query }) =>
      createResponse({ items: query.ids.split(',').map((id) => getLegStatus(state, id)) }),
  },
};
