import { pointAppearances } from './pointAppearances';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/useLocale';
import { colors } from '../../styles/colors';
import { getBounds } from '../../utils/geo';
import { getZonePositions } from '../../utils/shuttleZone';

/**
 * The service zone with the pickup and drop-off pins. Any of the three can be missing, but not all.
 *
 * @param {object} props
 * @param {import('../../services/schema').components['schemas']['Polygon']} [props.zone]
 * @param {import('../../utils/geo').Position | null} props.pickup
 * @param {import('../../utils/geo').Position | null} props.dropoff
 */
export function ShuttleMap({ zone, pickup, dropoff, ...mapProps }) {
  const { MapView } = useDependencies();
  const { t } = useLocale();
  const zonePositions = zone ? getZonePositions(zone) : [];

  const markers = Object.entries({ pickup, dropoff })
    .filter(([, position]) => position)
    .map(([field, { lat, lng }]) => ({
      id: field,
      lat,
      lng,
      ...pointAppearances[field],
      label: t(`shuttle.${field}`),
    }));

  return (
    <MapView
      bounds={getBounds(zone ? zonePositions : markers)}
      markers={markers}
      polygons={zone ? [{ id: 'zone', positions: zonePositions, color: colors.shuttle }] : []}
      {...mapProps}
    />
  );
}
