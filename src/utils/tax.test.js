import { getIncludedTaxJpy } from './tax';

test.each([
  [1100, 100],
  [8600, 781],
  [18_500, 1681],
])('a total of %i yen includes %i yen of tax', (totalJpy, expected) => {
  expect(getIncludedTaxJpy(totalJpy)).toBe(expected);
});
