import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/ListRow';
import { useLocale } from '../../../context/useLocale';
import { useDepartures } from '../../../hooks/useDepartures';
import { getMapItemAppearance } from '../../../styles/mapAppearances';
import { getDepartureDate, getExpectedTimeMs } from '../../../utils/departures';
import { joinParts } from '../../../utils/joinParts';
import { convertStopToPlace } from '../../../utils/placeConversion';
import { formatTime, getTokyoDate } from '../../../utils/tokyoTime';

/** @param {import('../../../services/schema').components['schemas']['NearestStop']} props */
export function NearestStopRow({ stop, walkMin }) {
  const { t, localize, getSignName, formatRelativeDate } = useLocale();
  const navigation = useNavigation();
  const { query, departures, isLive, nowMs } = useDepartures(stop.id);
  const place = convertStopToPlace(stop);
  const { icon, color } = getMapItemAppearance(place);
  const nextDeparture = departures.find(({ cancelled }) => !cancelled);
  const notLiveLine = isLive ? '' : `\n${t('departures.notLive')}`;

  function describeNextAndLast() {
    const { lastDepartureTime } = query.data;
    const time = formatTime(getExpectedTimeMs(nextDeparture));
    const [date, today] = [getDepartureDate(nextDeparture), getTokyoDate(nowMs)];
    if (date !== today) return t('poi.nextOnDate', { date: formatRelativeDate(date, today), time });
    if (nextDeparture.scheduled === lastDepartureTime) return t('poi.nextIsLast', { time });
    return joinParts(
      t('poi.next', { time }),
      lastDepartureTime && t('poi.last', { time: formatTime(lastDepartureTime) }),
    );
  }

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      overline={joinParts(t(`map.kinds.${place.kind}`), t('poi.walk', { minutes: walkMin }))}
      title={joinParts(localize(stop.name), getSignName(stop.name))}
      subtitle={nextDeparture ? describeNextAndLast() + notLiveLine : t('poi.seeDepartures')}
      onPress={() => navigation.navigate('StopDepartures', { stopId: stop.id })}
    />
  );
}
