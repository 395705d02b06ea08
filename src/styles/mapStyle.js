import { colors } from './colors';

export const mapShapeStyle = {
  lineWidth: 5,
  dashedLineWidth: 3,
  outlineWidth: 2,
  fillOpacity: 0.14,
};

const HIDDEN = [{ visibility: 'off' }];

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Google's own places and stations are hidden, because the app draws its own. */
export const googleMapStyle = [
  createColorRule('all', 'geometry', colors.mapLand),
  createColorRule('all', 'labels.text.fill', colors.foregroundTertiary),
  createColorRule('all', 'labels.text.stroke', colors.background),
  createColorRule('administrative.locality', 'labels.text.fill', colors.foregroundSecondary),
  createColorRule('road', 'geometry.fill', colors.mapRoad),
  createColorRule('transit.line', 'geometry', colors.mapRail),
  createColorRule('water', 'geometry', colors.mapWater),
  { featureType: 'all', elementType: 'labels.icon', stylers: HIDDEN },
  { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
  { featureType: 'administrative.land_parcel', elementType: 'all', stylers: HIDDEN },
  { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
  { featureType: 'transit.station', elementType: 'labels', stylers: HIDDEN },
];
