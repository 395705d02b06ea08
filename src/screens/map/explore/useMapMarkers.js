import { useMemo } from 'react';

import { describeMapItem } from './describeMapItem';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { getMapItemAppearance } from '../../../styles/mapAppearances';
import { joinLabelParts } from '../../../utils/joinParts';
import { placeMarkers } from '../../../utils/markerPlacement';

/** Returns the MapMarkers of a viewport. Each but the visitor's position carries its `cluster`. */
export function useMapMarkers({ groups, viewport, selectedItem, position }) {
  const locale = useLocale();

  return useMemo(() => {
    if (!viewport) return [];
    const markers = placeMarkers(groups, {
      viewport,
      selectedItem,
      getCaption: (item) => locale.localize(item.name),
    }).map((placedMarker) => createItemMarker(placedMarker, locale));

    return position ? [...markers, createPositionMarker(position, locale)] : markers;
  }, [groups, viewport, selectedItem, position, locale]);
}

function createItemMarker({ variant, caption, isSelected, ...cluster }, locale) {
  const { item, count, lat, lng } = cluster;
  const { icon, color } = getMapItemAppearance(item);
  const name = locale.localize(item.name);
  const label =
    count === 1
      ? joinLabelParts(name, describeMapItem(item, locale))
      : locale.t(`map.clusters.${item.kind}`, { total: count, name });

  return {
    id: `${item.id} ${count}`,
    lat,
    lng,
    variant,
    color,
    icon: variant === 'miniPin' ? undefined : icon,
    count,
    caption,
    label,
    isSelected,
    cluster,
  };
}

function createPositionMarker(position, { t }) {
  return {
    ...position,
    id: 'currentLocation',
    variant: 'currentLocation',
    // Gold, its default, would look like a point of interest here.
    color: colors.foreground,
    label: t('map.yourLocation'),
  };
}
