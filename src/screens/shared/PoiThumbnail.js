import { PoiPhoto } from './PoiPhoto';
import { radii } from '../../styles/spacing';

const LARGE_SIZE = 64;

/** @param {{ poi: import('../../services/schema').components['schemas']['Poi'], size: number }} props */
export function PoiThumbnail({ poi, size }) {
  const borderRadius = size >= LARGE_SIZE ? radii.button : radii.tile;
  return (
    <PoiPhoto
      photoId={poi.photos[0]}
      category={poi.category}
      iconSize={size * 0.42}
      style={{ width: size, height: size, borderRadius }}
    />
  );
}
