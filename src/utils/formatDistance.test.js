import { formatDistance } from './formatDistance';

test.each([
  [3, '10\u00a0m'],
  [284, '280\u00a0m'],
  [996, '1\u00a0km'],
  [1_440, '1.4\u00a0km'],
  [27_300, '27\u00a0km'],
])('formatDistance(%d) is %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});
