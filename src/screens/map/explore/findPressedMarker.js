import { sizes } from '../../../styles/spacing';
import { projectPosition } from '../../../utils/mapCamera';
import { sortByDistance } from '../../../utils/mapItems';

/**
 * Returns the marker nearest to a press, if the press is within a full touch target around it.
 * A mini pin's own view is smaller than that.
 *
 * @param {import('../../../device/MapView').MapMarker[]} markers
 * @param {import('../../../utils/geo').Position} position
 */
export function findPressedMarker(markers, position, zoom) {
  const pressPoint = projectPosition(position, zoom);
  return sortByDistance(markers, position).find((marker) => {
    const { x, y } = projectPosition(marker, zoom);
    return (
      Math.max(Math.abs(x - pressPoint.x), Math.abs(y - pressPoint.y)) <= sizes.touchTarget / 2
    );
  });
}
