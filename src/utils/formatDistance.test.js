import { formatDistance } from './formatDistance';

test.each([
  [3, '10 m'],
  [284, '280 m'],
  [996, '1 km'],
  [1_440, '1.4 km'],
  [27_300, '27 km'],
])('formatDistance(%d) is %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});
