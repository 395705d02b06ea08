import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet, View } from 'react-native';

import { ItineraryCard } from './ItineraryCard';
import { PageButton } from './PageButton';
import { PullToRefresh } from '../../../components/PullToRefresh';
import { SectionLabel } from '../../../components/SectionLabel';
import { useContentPadding } from '../../../components/useContentPadding';
import { useLocale } from '../../../context/useLocale';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../styles/spacing';
import { groupBy } from '../../../utils/groupBy';
import { findFastestItineraryId, getServiceDate } from '../../../utils/itineraryResults';
import { getNoReturnReason } from '../../../utils/noReturnReason';
import { getTokyoDate } from '../../../utils/tokyoTime';
import { removeTripDelays } from '../../../utils/trip';
import { TimetableAttribution } from '../../shared/TimetableAttribution';
import { ItineraryAlerts } from '../ItineraryAlerts';
import { LastReturnBanner } from '../LastReturnBanner';
import { NoReturnNotice } from '../NoReturnNotice';
import { ScheduledTimesNotice } from '../ScheduledTimesNotice';

/** Itineraries by date, each date under its own last way back. */
export function ItineraryList({ search, places, results }) {
  const { query, itineraries, isLive, getPager, getLastReturnPage } = results;
  const { formatRelativeDate } = useLocale();
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const today = useToday();

  const { attribution, items: searchedItineraries } = query.data;
  const searchDate = search.timeMs === undefined ? today : getTokyoDate(search.timeMs);
  const sections = groupBy(itineraries, ({ depart }) => getTokyoDate(depart)).map(
    ({ key, items }) => ({ key, data: items }),
  );
  const fastestId = findFastestItineraryId(itineraries);
  const [topDirection, bottomDirection] = search.arriveBy
    ? ['later', 'earlier']
    : ['earlier', 'later'];

  function createTrip(itinerary, serviceDate) {
    const page = getLastReturnPage(serviceDate);
    const trip = {
      ...places,
      attribution,
      itinerary,
      lastReturnItinerary: page?.lastReturnItinerary,
    };
    const isPassOnly = search.productIds !== undefined;
    return {
      ...(isLive ? trip : removeTripDelays(trip)),
      noReturnReason: page && getNoReturnReason(trip, { isPassOnly }),
    };
  }

  function renderDateHeader({ section: { key: date, data } }) {
    const isFirstDate = date === sections[0].key;
    const pager = isFirstDate ? getPager(topDirection) : null;
    const trip = createTrip(data[0], date);
    return (
      <View style={!pager && styles.block}>
        {(!isFirstDate || date !== searchDate) && (
          <SectionLabel style={styles.date}>{formatRelativeDate(date, today)}</SectionLabel>
        )}
        <LastReturnBanner trip={trip} date={date} />
        <NoReturnNotice trip={trip} />
        <PageButton direction={topDirection} icon="chevron-up" pager={pager} />
      </View>
    );
  }

  function renderItinerary({ item: itinerary }) {
    const trip = createTrip(itinerary, getServiceDate(itinerary));
    return (
      <ItineraryCard
        trip={trip}
        isBestMatch={itinerary.id === searchedItineraries[0]?.id}
        isFastest={itinerary.id === fastestId}
        onPress={() => navigation.navigate('RouteDetail', trip)}
        style={styles.block}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={renderDateHeader}
      renderItem={renderItinerary}
      stickySectionHeadersEnabled={false}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <>
          {!isLive && <ScheduledTimesNotice style={styles.block} />}
          <ItineraryAlerts itineraries={itineraries} style={styles.block} />
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <PageButton
            direction={bottomDirection}
            icon="chevron-down"
            pager={getPager(bottomDirection)}
          />
          <TimetableAttribution attribution={attribution} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  block: { marginBottom: 10 },
  date: { marginTop: spacing.small, marginBottom: spacing.medium },
  footer: { gap: spacing.small },
});
