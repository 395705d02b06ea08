import { View } from 'react-native';

import { Caption } from '../../../components/Caption';
import { useLocale } from '../../../context/useLocale';
import { useToday } from '../../../hooks/useToday';
import { formatYen } from '../../../utils/formatYen';
import { joinParts } from '../../../utils/joinParts';
import { getTokyoDate, isPhoneOnTokyoTime } from '../../../utils/tokyoTime';
import { ItineraryTimes } from '../ItineraryTimes';

export function TripSummary({ itinerary }) {
  const { t, formatRelativeDate } = useLocale();
  const today = useToday();
  const { depart, transfers, fareJpy } = itinerary;
  const date = getTokyoDate(depart);

  return (
    <View>
      <ItineraryTimes itinerary={itinerary} role="heading" variant="title" />
      <Caption>
        {joinParts(
          date !== today && formatRelativeDate(date, today),
          !isPhoneOnTokyoTime(depart) && t('common.japanTime'),
          t('itinerary.transfers', { count: transfers }),
          fareJpy === 0 && t('itinerary.free'),
          fareJpy > 0 && t('routeDetail.singleFares', { fare: formatYen(fareJpy) }),
        )}
      </Caption>
    </View>
  );
}
