import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '../../../components/Chip';
import { StatusBarScrim } from '../../../components/StatusBarScrim';
import { REGION_BOUNDS } from '../../../config/region';
import { useDependencies } from '../../../context/DependenciesContext';
import { useLocale } from '../../../context/useLocale';
import { usePlanStore } from '../../../hooks/useStores';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { getBounds } from '../../../utils/geo';

const MIN_VISIBLE_HEIGHT = 84;
const REGION_CAMERA = { center: { lat: 34.85, lng: 138.95 }, zoom: 9.4 };
const PLACE_ZOOM = 10.5;

/** The region, or both ends of the journey once they are chosen. The sheet covers its lower edge. */
export function PlanMap() {
  const { t, localize } = useLocale();
  const { MapView } = useDependencies();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const origin = usePlanStore((state) => state.origin);
  const destination = usePlanStore((state) => state.destination);

  const places = [origin, destination].filter(Boolean);
  const camera = useMemo(() => getCamera(origin, destination), [origin, destination]);

  function createMarker(id, { kind, lat, lng, name }, appearance) {
    const marker = { id, lat, lng, label: localize(name) };
    if (kind === 'current_location') return { ...marker, variant: 'currentLocation' };
    return { ...marker, ...appearance, color: colors.accent, caption: localize(name) };
  }
  const markers = [
    origin && createMarker('origin', origin, { variant: 'dot' }),
    destination && createMarker('destination', destination, { icon: 'flag' }),
  ].filter(Boolean);

  return (
    <View style={[styles.container, { minHeight: insets.top + MIN_VISIBLE_HEIGHT + radii.sheet }]}>
      <MapView
        bounds={places.length > 0 ? getBounds(places) : REGION_BOUNDS}
        camera={camera}
        markers={markers}
        padding={{ top: insets.top, bottom: radii.sheet }}
        style={StyleSheet.absoluteFill}
      />
      <StatusBarScrim extraHeight={spacing.large} />
      <Chip
        icon="car"
        label={t('plan.freeShuttle')}
        onPress={() => navigation.navigate('ShuttleBooking')}
        style={[styles.shuttleChip, { top: insets.top + spacing.small }]}
      />
    </View>
  );
}

/** A fixed zoom keeps the map legible however little of it the sheet leaves. Two places are fitted. */
function getCamera(origin, destination) {
  if (origin && destination) return undefined;
  const place = origin ?? destination;
  return place ? { center: place, zoom: PLACE_ZOOM } : REGION_CAMERA;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  shuttleChip: { position: 'absolute', left: spacing.screen },
});
