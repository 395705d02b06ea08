import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { getMapItemAppearance } from '../../../styles/mapAppearances';
import { formatDistance } from '../../../utils/formatDistance';
import { joinLabelParts, joinParts } from '../../../utils/joinParts';
import { splitAtMatch } from '../../../utils/textMatch';
import { isShuttleField, useSelectPlace } from '../useSelectPlace';

/** Places that fill `field` when tapped. The part of a name that matches `searchText` is gold. */
export function PlaceList({ places, field, searchText = '' }) {
  const selectPlace = useSelectPlace(field);
  return (
    <View>
      {places.map((place) => (
        <Row key={place.id} gap={0} style={styles.item}>
          <PlaceRow place={place} searchText={searchText} onPress={() => selectPlace(place)} />
          {!isShuttleField(field) && <PlaceDetailButton place={place} />}
        </Row>
      ))}
    </View>
  );
}

function PlaceRow({ place, searchText, onPress }) {
  const { t, localize, getSignName } = useLocale();
  const { icon, color } = getMapItemAppearance(place);
  const name = localize(place.name);
  const { prefix, match, suffix } = splitAtMatch(name, searchText);
  const distance = place.distanceMeters !== undefined && formatDistance(place.distanceMeters);
  const subtitle = joinParts(getSignName(place.name), t(getKindLabelKey(place)), distance);
  const highlight = (
    <AppText key="match" variant="bodyStrong" color={colors.accent}>
      {match}
    </AppText>
  );

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={[prefix, highlight, suffix]}
      subtitle={subtitle}
      aria-label={joinLabelParts(name, subtitle)}
      trailing={null}
      onPress={onPress}
      style={styles.row}
    />
  );
}

function getKindLabelKey({ kind, poiKind }) {
  return kind === 'poi' ? `places.poiKinds.${poiKind ?? 'info'}` : `map.kinds.${kind}`;
}

function PlaceDetailButton({ place }) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const name = localize(place.name);
  const buttonProps =
    place.kind === 'poi'
      ? {
          icon: 'information-circle-outline',
          label: t('places.about', { name }),
          onPress: () => navigation.navigate('PoiDetail', { poiId: place.id }),
        }
      : {
          icon: 'time-outline',
          label: t('places.departuresFrom', { name }),
          onPress: () => navigation.navigate('StopDepartures', { stopId: place.id }),
        };

  return (
    <IconButton color={colors.foregroundSecondary} style={styles.detailButton} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  item: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: { flex: 1 },
  detailButton: { marginRight: -10, borderWidth: 0, backgroundColor: 'transparent' },
});
