import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NearestStopRow } from './poiDetail/NearestStopRow';
import { OfferRow } from './poiDetail/OfferRow';
import { OpeningHoursRow } from './poiDetail/OpeningHoursRow';
import { PhotoPager, usePhotoSize } from './poiDetail/PhotoPager';
import { PoiFooter } from './poiDetail/PoiFooter';
import { PoiHeader } from './poiDetail/PoiHeader';
import { PoiPlaceholder } from './poiDetail/PoiPlaceholder';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import { useLocale } from '../../context/useLocale';
import { usePoi } from '../../hooks/usePois';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { joinParts } from '../../utils/joinParts';
import { getPoiOffer } from '../../utils/poiOffer';
import { OfflineBanner } from '../shared/OfflineBanner';

const MIN_VISIBLE_PHOTO_HEIGHT = 120;

export function PoiDetailScreen({ route }) {
  const { t, localize, getSignName } = useLocale();
  const query = usePoi(route.params.poiId);
  const today = useToday();
  const photoSize = usePhotoSize();
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);
  const poi = query.data;
  if (!poi || query.error?.code === 'not_found') return <PoiPlaceholder query={query} />;

  const offer = getPoiOffer(poi, today);
  const signName = getSignName(poi.name);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setIsPhotoVisible(photoSize.height - contentOffset.y > MIN_VISIBLE_PHOTO_HEIGHT);
  }

  return (
    <Screen isFullBleed>
      <PoiHeader poi={poi} isOverPhoto={isPhotoVisible} />
      <ScrollView tabIndex={0} scrollEventThrottle={16} onScroll={handleScroll}>
        <PhotoPager poi={poi} />
        <View style={styles.content}>
          <View style={styles.titles}>
            <AppText variant="sectionLabel" color={colors.accent}>
              {joinParts(t(`poiCategories.${poi.category}`), localize(poi.locality))}
            </AppText>
            <AppText role="heading" variant="display" style={styles.name}>
              {localize(poi.name)}
            </AppText>
            {signName ? <Caption>{signName}</Caption> : null}
          </View>
          <OfflineBanner savedAt={query.dataUpdatedAt} />
          <AppText color={colors.foregroundSecondary}>{localize(poi.description)}</AppText>
          <RowGroup>
            <OpeningHoursRow poi={poi} />
            {poi.nearestStop && <NearestStopRow {...poi.nearestStop} />}
            {offer !== 'none' && <OfferRow poi={poi} offer={offer} />}
          </RowGroup>
        </View>
      </ScrollView>
      <StatusBarScrim extraHeight={spacing.section} />
      <PoiFooter poi={poi} offer={offer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.large,
    marginTop: -spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  titles: { gap: spacing.tiny },
  name: { fontSize: 30, lineHeight: 36, letterSpacing: -1 },
});
