import { getNoReturnReason } from './noReturnReason';
import { itineraries } from '../../dev/fakeBackend/itineraries';

const ORIGIN = { lat: 34.7, lng: 138.9 };

function createTrip(fields) {
  const destination = { lat: 34.9, lng: 139.1 };
  return { itinerary: itineraries.trainAndBus, origin: ORIGIN, destination, ...fields };
}

test.each([
  ['a last return', undefined, { lastReturnItinerary: itineraries.lastReturn }],
  ['a walk of 1,489 m', undefined, { destination: { ...ORIGIN, lat: 34.7103 } }],
  ['a walk of 1,503 m', 'noService', { destination: { ...ORIGIN, lat: 34.7104 } }],
  ['a shuttle leg', 'needsShuttle', { itinerary: itineraries.trainAndShuttle }],
])('a trip with %s has the reason %s', (_, expected, fields) => {
  expect(getNoReturnReason(createTrip(fields), { isPassOnly: false })).toBe(expected);
});

test('a pass-only search has the reason notOnPass', () => {
  expect(getNoReturnReason(createTrip(), { isPassOnly: true })).toBe('notOnPass');
});
