import {
  findFastestItineraryId,
  getAdjacentSearchTime,
  getServiceDate,
  listLastReturnSearchTimes,
  mergeItineraries,
} from './itineraryResults';
import {
  createItinerary,
  createTimestamp,
  createTrainLeg,
  createWalkLeg,
} from '../../dev/fakeBackend/itineraryFixtures';

const first = createItinerary(createTrainLeg('10:00', '10:45'));
const second = createItinerary(createTrainLeg('11:00', '11:45'));
const walk = createItinerary(createWalkLeg('11:01', '11:20'));
const toTimeMs = (time) => Date.parse(createTimestamp(time));

describe('getAdjacentSearchTime', () => {
  test('departs a minute after the last departure for a later page', () => {
    expect(getAdjacentSearchTime([first, second], 'later')).toEqual({
      timeMs: toTimeMs('11:01'),
      arriveBy: false,
    });
  });

  test('arrives a minute before the first arrival for an earlier page', () => {
    expect(getAdjacentSearchTime([first, second], 'earlier')).toEqual({
      timeMs: toTimeMs('10:44'),
      arriveBy: true,
    });
  });

  test('gives a plain walk no other page', () => {
    expect(getAdjacentSearchTime([walk], 'later')).toBeNull();
  });
});

describe('mergeItineraries', () => {
  test('lists each itinerary once, by departure', () => {
    expect(mergeItineraries([second], [second, first], false)).toEqual([first, second]);
  });

  test('puts the latest arrival first for an arrive-by search', () => {
    expect(mergeItineraries([first], [second], true)).toEqual([second, first]);
  });

  test("leaves out another page's plain walk", () => {
    expect(mergeItineraries([first], [walk], false)).toEqual([first]);
  });
});

describe('findFastestItineraryId', () => {
  test('names the shortest itinerary', () => {
    expect(findFastestItineraryId([first, walk])).toBe(walk.id);
  });

  test('names none in a tie', () => {
    expect(findFastestItineraryId([first, second])).toBeUndefined();
  });
});

test('getServiceDate counts a departure at 0:20 as the previous day', () => {
  expect(getServiceDate({ depart: createTimestamp('2027-05-02T00:20') })).toBe('2027-05-01');
});

test('listLastReturnSearchTimes asks for each service date after the first', () => {
  const nextDay = createItinerary(createTrainLeg('2027-05-02T07:30', '2027-05-02T08:15'));

  expect(listLastReturnSearchTimes([{ items: [first, second, nextDay] }])).toEqual([
    { timeMs: toTimeMs('2027-05-02T07:30'), arriveBy: false },
  ]);
});
