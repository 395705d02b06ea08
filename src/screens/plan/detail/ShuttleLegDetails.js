import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Chip } from '../../../components/Chip';
import { LineBadge } from '../../../components/LineBadge';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { getDurationMin } from '../../../utils/leg';
import { createPositionPlace } from '../../../utils/positionPlace';

export function ShuttleLegDetails({ leg, trip }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  /** An endpoint without a name is that end of the trip, given as coordinates. */
  function createPlace(endpoint, tripPlace) {
    if (!endpoint.name) return tripPlace;
    return { ...createPositionPlace('map_point', endpoint, t), name: endpoint.name };
  }

  function openBookingForm() {
    navigation.navigate('ShuttleBooking', {
      pickup: createPlace(leg.from, trip.origin),
      dropoff: createPlace(leg.to, trip.destination),
      requestedTime: leg.depart,
    });
  }

  return (
    <View style={styles.details}>
      <Row canWrap isSpread>
        <LineBadge mode="shuttle" label={t('modes.shuttle')} />
        <Chip
          isSelected
          color={colors.shuttle}
          label={t('routeDetail.bookShuttle')}
          onPress={openBookingForm}
        />
      </Row>
      <Caption>{t('routeDetail.shuttle', { minutes: getDurationMin(leg) })}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: spacing.tiny },
});
