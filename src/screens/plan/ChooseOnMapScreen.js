import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CenterPin } from './chooseOnMap/CenterPin';
import { LocationProblemNotice } from './LocationProblemNotice';
import { isShuttleField, useSelectPlace } from './useSelectPlace';
import { Button } from '../../components/Button';
import { FloatingHeader } from '../../components/FloatingHeader';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import { REGION_BOUNDS } from '../../config/region';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/useLocale';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useMapPointPlace } from '../../hooks/useMapPointPlace';
import { useShuttleService } from '../../hooks/useShuttleService';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { getBounds } from '../../utils/geo';
import { MAX_FIT_ZOOM } from '../../utils/mapCamera';
import { getZonePositions, isInsideZone } from '../../utils/shuttleZone';

/** The visitor moves the map under a fixed pin. A shuttle's points must be inside its zone. */
export function ChooseOnMapScreen({ route }) {
  const { field } = route.params;
  const { t, localize } = useLocale();
  const { MapView } = useDependencies();
  const selectPlace = useSelectPlace(field);
  const shuttleService = useShuttleService().data;
  const { requestPosition, isLocating, problem } = useCurrentPosition();
  const [camera, setCamera] = useState();
  const [center, setCenter] = useState();

  const zone = isShuttleField(field) ? shuttleService?.zone : undefined;
  const zonePositions = zone && getZonePositions(zone);
  const isOutsideZone = Boolean(zone && center && !isInsideZone(center, zone));
  const place = useMapPointPlace(center);

  async function moveToCurrentPosition() {
    const { position } = await requestPosition();
    if (position) setCamera({ center: position, zoom: MAX_FIT_ZOOM });
  }

  return (
    <Screen isFullBleed>
      <FloatingHeader
        action={
          <IconButton
            icon="navigate"
            color={colors.accent}
            label={t('places.useLocation')}
            isLoading={isLocating}
            onPress={moveToCurrentPosition}
          />
        }
      />
      <View style={styles.map}>
        <MapView
          bounds={zone ? getBounds(zonePositions) : REGION_BOUNDS}
          camera={camera}
          polygons={zone ? [{ id: 'zone', positions: zonePositions, color: colors.shuttle }] : []}
          onViewportChange={(viewport) => setCenter(viewport.center)}
        />
        <StatusBarScrim extraHeight={spacing.large} />
        <CenterPin color={isOutsideZone ? colors.danger : colors.accent} />
        <View style={styles.notice}>
          {isOutsideZone ? (
            <Notice tone="danger" title={t(`errors.${field}_outside_zone`)} />
          ) : (
            <LocationProblemNotice problem={problem} />
          )}
        </View>
      </View>
      <ScreenFooter>
        <ListRow
          icon="location"
          title={place ? localize(place.name) : t('places.kinds.map_point')}
          subtitle={t('places.moveMap')}
          style={styles.place}
        />
        <Button
          label={t(`places.confirm.${field}`)}
          disabled={!place || isOutsideZone}
          onPress={() => selectPlace(place)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // Over the map, so that a notice does not resize it and move the point under the pin.
  notice: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: 2 * spacing.screen,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  place: { paddingVertical: 0 },
});
