import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { useServerClock } from '../../../hooks/useServerClock';
import { colors } from '../../../styles/colors';
import { sizes, spacing } from '../../../styles/spacing';
import { joinParts } from '../../../utils/joinParts';
import { listOpeningPeriods } from '../../../utils/openingHours';
import {
  formatTimeOfDay,
  getTokyoDate,
  isPhoneOnTokyoTime,
  listCalendarDates,
} from '../../../utils/tokyoTime';
import { useOpeningText } from '../useOpeningText';

const DAYS_PER_WEEK = 7;

/** Whether the place is open now. It expands to the hours of the next seven days. */
export function OpeningHoursRow({ poi }) {
  const { t, localize } = useLocale();
  const nowMs = useServerClock();
  const opening = useOpeningText(poi);
  const [isExpanded, setIsExpanded] = useState(false);

  const hoursText = localize(poi.hours);
  const rowProps = {
    icon: 'time',
    iconColor: opening.color,
    title: opening.label,
    subtitle: joinParts(
      hoursText !== opening.label && hoursText,
      !isPhoneOnTokyoTime(nowMs) && t('common.japanTime'),
    ),
  };
  if (poi.weeklyHours.length === 0) return <ListRow {...rowProps} />;

  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={17}
            color={colors.foregroundTertiary}
          />
        }
      />
      {isExpanded && <WeekHours poi={poi} today={getTokyoDate(nowMs)} />}
    </View>
  );
}

function WeekHours({ poi, today }) {
  const { t, formatDate } = useLocale();

  function formatPeriods(date) {
    const periods = listOpeningPeriods(poi, date).map(({ opens, closes }) =>
      t('openingHours.period', { opens: formatTimeOfDay(opens), closes: formatTimeOfDay(closes) }),
    );
    return periods.length > 0 ? periods.join('\n') : t('openingHours.closed');
  }

  return (
    <View style={styles.week}>
      {listCalendarDates(today, DAYS_PER_WEEK).map((date) => {
        const emphasis = date === today ? { weight: 600, color: colors.foreground } : {};
        return (
          <Row key={date} accessible isSpread canWrap style={styles.day}>
            <Caption {...emphasis}>
              {date === today ? t('common.today') : formatDate(date, 'withWeekday')}
            </Caption>
            <Caption isTabular align="right" {...emphasis}>
              {formatPeriods(date)}
            </Caption>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    gap: spacing.small,
    paddingLeft: sizes.iconTile + spacing.medium,
    paddingBottom: spacing.medium,
  },
  day: { alignItems: 'flex-start' },
});
