import { formatTimeRange } from './formatItinerary';
import {
  applyLegStatuses,
  getItineraryState,
  getLargestDelaySec,
  removeDelays,
} from './itineraryRealtime';
import { itineraries } from '../../dev/fakeBackend/itineraries';
import {
  createBusLeg,
  createItinerary,
  createTrainLeg,
  createWalkLeg,
} from '../../dev/fakeBackend/itineraryFixtures';

const [trainLeg] = itineraries.trainAndBus.legs;
const itinerary = createItinerary(
  createWalkLeg('09:53', '09:57'),
  trainLeg,
  createWalkLeg('10:41', '10:43'),
);
const DELAYS = { realtimeDelaySec: 180, arrivalDelaySec: 300 };

function applyTrainStatus(fields) {
  return applyLegStatuses(itinerary, [
    { id: trainLeg.id, state: 'running', alertIds: [], ...fields },
  ]);
}

describe('applyLegStatuses', () => {
  test("moves the itinerary's times by the delays", () => {
    const actual = applyTrainStatus(DELAYS);

    expect([formatTimeRange(actual), actual.durationMin]).toEqual(['9:56 – 10:48', 52]);
  });

  test("moves the walks with the ride, and keeps the ride's scheduled times", () => {
    expect(applyTrainStatus(DELAYS).legs.map(formatTimeRange)).toEqual([
      '9:56 – 10:00',
      '9:57 – 10:41',
      '10:46 – 10:48',
    ]);
  });

  test('gives the intermediate stops the departure delay', () => {
    expect(applyTrainStatus(DELAYS).legs[1].intermediateStops[0].realtimeDelaySec).toBe(180);
  });
});

describe('removeDelays', () => {
  test('restores the scheduled times', () => {
    expect(formatTimeRange(removeDelays(applyTrainStatus(DELAYS)))).toBe('9:53 – 10:43');
  });

  test('keeps a known cancellation', () => {
    const actual = removeDelays(applyTrainStatus({ state: 'cancelled' }));

    expect(getItineraryState(actual)).toBe('cancelled');
  });
});

test.each([
  [undefined, undefined, undefined],
  [0, undefined, 0],
  [60, 240, 240],
])('getLargestDelaySec of %s and %s is %s', (trainDelaySec, busDelaySec, expected) => {
  const legs = [
    createTrainLeg('09:57', '10:41', { realtimeDelaySec: trainDelaySec }),
    createBusLeg('10:50', '10:57', { realtimeDelaySec: busDelaySec }),
  ];

  expect(getLargestDelaySec({ legs })).toBe(expected);
});
