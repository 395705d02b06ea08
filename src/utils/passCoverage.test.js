import { getItineraryCoverage, listUsableProductIds } from './passCoverage';
import { products } from '../../dev/fakeBackend/catalogue';
import { itineraries } from '../../dev/fakeBackend/itineraries';
import {
  createItinerary,
  createShuttleLeg,
  createTimestamp,
  createTrainLeg,
} from '../../dev/fakeBackend/itineraryFixtures';

function createPass(product, fields) {
  return {
    productId: product.id,
    validFrom: '2027-05-01',
    validUntil: '2027-05-02T23:59:59+09:00',
    status: 'active',
    ...fields,
  };
}

describe('getItineraryCoverage', () => {
  test.each([
    ['no pass', [], 'uncovered'],
    ['a pass for both modes', [createPass(products.east)], 'covered'],
    ['a pass for one mode', [createPass(products.eastBus)], 'uncovered'],
    [
      'one pass for each mode',
      [createPass(products.eastBus), createPass(products.eastTrain)],
      'covered',
    ],
    ['a refunded pass', [createPass(products.east, { status: 'refunded' })], 'uncovered'],
    [
      'a pass that starts the next day',
      [createPass(products.east, { validFrom: '2027-05-02' })],
      'uncovered',
    ],
  ])('classifies a train and a bus with %s', (_description, passes, expected) => {
    expect(getItineraryCoverage(itineraries.trainAndBus, passes)).toBe(expected);
  });

  test('covers a leg that a delay pushes past the end of the pass', () => {
    const leg = createTrainLeg('2027-05-02T23:58', '2027-05-03T00:30', { realtimeDelaySec: 300 });

    expect(getItineraryCoverage(createItinerary(leg), [createPass(products.east)])).toBe('covered');
  });

  test('does not cover a leg scheduled after the end of the pass', () => {
    const leg = createTrainLeg('2027-05-03T00:00', '2027-05-03T00:30');

    expect(getItineraryCoverage(createItinerary(leg), [createPass(products.east)])).toBe(
      'uncovered',
    );
  });

  test('calls an itinerary without a paid leg free', () => {
    const itinerary = createItinerary(createShuttleLeg('11:04', '11:12'));

    expect(getItineraryCoverage(itinerary, [createPass(products.east)])).toBe('free');
  });
});

test("listUsableProductIds names the product of a family's passes once", () => {
  const passes = [createPass(products.east), createPass(products.east)];

  expect(listUsableProductIds(passes, createTimestamp('12:00'))).toEqual([products.east.id]);
});
