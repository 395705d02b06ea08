import { StyleSheet, View } from 'react-native';

import { DepartureRows } from './DepartureRows';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { SectionLabel } from '../../../components/SectionLabel';
import { useLocale } from '../../../context/useLocale';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { spacing } from '../../../styles/spacing';
import { getDepartureDate, getExpectedTimeMs } from '../../../utils/departures';
import { groupBy } from '../../../utils/groupBy';
import { joinParts } from '../../../utils/joinParts';
import { countDaysBetween, getTokyoDate, isPhoneOnTokyoTime } from '../../../utils/tokyoTime';
import { AlertNotices } from '../../shared/AlertNotices';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { TimetableAttribution } from '../../shared/TimetableAttribution';

/** @param {ReturnType<typeof import('../../../hooks/useDepartures').useDepartures>} props */
export function DepartureList({ query, departures, isLive, nowMs }) {
  const { t, formatDate } = useLocale();
  const { isOffline } = useConnectivity();
  const alertIds = [query.data, ...departures].flatMap((subject) => subject.alertIds);
  const noticePeriod = { start: nowMs, end: Math.max(nowMs, ...departures.map(getExpectedTimeMs)) };
  const emptyKey = isLive ? 'departures.empty' : 'departures.expired';

  function formatSectionDate(date) {
    const dayCount = countDaysBetween(getTokyoDate(nowMs), date);
    return joinParts(
      dayCount === 1 && t('common.tomorrow'),
      dayCount === 0 ? t('common.today') : formatDate(date, 'withWeekday'),
      !isPhoneOnTokyoTime(nowMs) && t('common.japanTime'),
    );
  }

  return (
    <>
      <OfflineBanner savedAt={query.dataUpdatedAt} />
      {!isLive && !isOffline && <ErrorNotice error={query.error} onPress={() => query.refetch()} />}
      <AlertNotices alertIds={alertIds} noticePeriod={noticePeriod} />
      {groupBy(departures, getDepartureDate).map(({ key: date, items }) => (
        <View key={date} style={styles.section}>
          <SectionLabel>{formatSectionDate(date)}</SectionLabel>
          <DepartureRows departures={items} nowMs={nowMs} />
        </View>
      ))}
      {departures.length === 0 && (
        <EmptyState icon="time" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)} />
      )}
      <TimetableAttribution attribution={query.data.attribution} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.tiny },
});
