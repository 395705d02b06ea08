import { formatYen } from './formatYen';

test.each([
  [0, '¥0'],
  [17100, '¥17,100'],
  [-3700, '−¥3,700'],
])('%d yen is formatted as %s', (amountJpy, expected) => {
  expect(formatYen(amountJpy)).toBe(expected);
});
