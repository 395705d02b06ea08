import { isInsideBounds } from './geo';
import { fitCamera, getViewport, subtractPadding } from './mapCamera';
import { REGION_BOUNDS } from '../config/region';

test.each([
  { width: 390, height: 700 },
  { width: 320, height: 150 },
])('a fitted camera shows both corners of the bounds in %j', (size) => {
  const { south, west, north, east } = REGION_BOUNDS;

  const { bounds } = getViewport(fitCamera(REGION_BOUNDS, size), size);

  expect(isInsideBounds({ lat: south, lng: west }, bounds)).toBe(true);
  expect(isInsideBounds({ lat: north, lng: east }, bounds)).toBe(true);
});

test('padding that covers the whole map still gives a finite zoom', () => {
  const size = subtractPadding({ width: 320, height: 500 }, { top: 100, bottom: 500 });

  expect(Number.isFinite(fitCamera(REGION_BOUNDS, size).zoom)).toBe(true);
});
