import { getPassAdvice, listLegsNeedingPass } from './passAdvice';
import { products } from '../../dev/fakeBackend/catalogue';
import { itineraries } from '../../dev/fakeBackend/itineraries';
import { createBusLeg, createTrainLeg } from '../../dev/fakeBackend/itineraryFixtures';

const allProducts = Object.values(products);
const trainLeg = createTrainLeg('09:57', '10:41');
const busLeg = createBusLeg('10:50', '10:57');

describe('getPassAdvice', () => {
  test('names the cheapest product that covers every leg', () => {
    expect(getPassAdvice([trainLeg, busLeg], allProducts).product).toBe(products.east);
  });

  test('skips a product that is no longer on sale', () => {
    const catalogue = [{ ...products.east, active: false }, products.wide];

    expect(getPassAdvice([trainLeg], catalogue).product).toBe(products.wide);
  });

  test.each([
    [1090, 'singlesCheaper'],
    [1100, 'samePrice'],
    [1110, 'passCheaper'],
    [undefined, 'unknownFare'],
  ])('compares a ¥2,200 pass with a single fare of %s as %s', (fareJpy, expected) => {
    expect(getPassAdvice([{ ...busLeg, fareJpy }], allProducts).comparison).toBe(expected);
  });

  test("starts the pass on the first leg's date in Japan", () => {
    const leg = createTrainLeg('2027-05-03T06:10', '2027-05-03T07:00');

    expect(getPassAdvice([leg], allProducts).startDate).toBe('2027-05-03');
  });

  test('gives none when no one product covers every leg', () => {
    expect(getPassAdvice([trainLeg, busLeg], [products.eastBus, products.eastTrain])).toBeNull();
  });

  test('gives none when no leg needs a pass', () => {
    expect(getPassAdvice([], allProducts)).toBeNull();
  });
});

test('listLegsNeedingPass leaves out the legs of a past date', () => {
  expect(listLegsNeedingPass(itineraries.trainAndBus, [], '2027-05-02')).toEqual([]);
});
