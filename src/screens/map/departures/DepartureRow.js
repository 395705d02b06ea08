import { StyleSheet, View } from 'react-native';

import { DepartureTime } from './DepartureTime';
import { describeDepartureTime } from './describeDepartureTime';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { LineBadge } from '../../../components/LineBadge';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { getDepartureDate } from '../../../utils/departures';
import { joinLabelParts, joinParts } from '../../../utils/joinParts';
import { getTokyoDate } from '../../../utils/tokyoTime';

/**
 * @param {object} props
 * @param {import('../../../utils/departures').Departure} props.departure
 * @param {number} props.nowMs
 * @param {number} [props.badgeColumnWidth] Without it, the badge is above the headsign
 * @param {boolean} [props.isSummary] A compact row that names its own date, unless that is today
 */
export function DepartureRow({ departure, nowMs, badgeColumnWidth, isSummary = false }) {
  const { mode, line, headsign, platform, cancelled, lastOfDay, boardingNote, alertIds } =
    departure;
  const { t, localize, getSignName, formatRelativeDate } = useLocale();

  const time = describeDepartureTime(departure, nowMs, t);
  const [date, today] = [getDepartureDate(departure), getTokyoDate(nowMs)];
  const dateText = isSummary && date !== today && formatRelativeDate(date, today);
  const platformText = platform && t(`departures.platform.${mode}`, { platform });
  const lastText = lastOfDay && t(`departures.last.${mode}`);
  const noteText = boardingNote && t(`departures.boardingNotes.${boardingNote}`);
  const details = joinParts(getSignName(headsign), platformText);
  const hasAlert = alertIds.length > 0;
  const badge = <LineBadge mode={mode} label={localize(line)} />;

  const label = joinLabelParts(
    t(`departures.spoken.${mode}`, { line: localize(line), headsign: localize(headsign) }),
    dateText,
    time.label,
    platformText,
    lastText,
    noteText,
    hasAlert && t('departures.spoken.alert'),
  );

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={{ paddingVertical: isSummary ? spacing.small : spacing.medium }}
    >
      {badgeColumnWidth ? null : <Row style={styles.stackedBadge}>{badge}</Row>}
      <Row>
        {badgeColumnWidth ? <Row style={{ minWidth: badgeColumnWidth }}>{badge}</Row> : null}
        <View style={styles.texts}>
          <Row canWrap gap={6} style={styles.headsignRow}>
            <Row gap={6} style={styles.headsign}>
              <AppText
                variant="bodyStrong"
                style={[styles.headsign, cancelled && styles.cancelled]}
              >
                {localize(headsign)}
              </AppText>
              {hasAlert && <Icon name="warning" size={14} color={colors.warning} />}
            </Row>
            {lastText ? <Tag label={lastText} color={colors.warning} style={styles.tag} /> : null}
          </Row>
          {details ? <Caption>{details}</Caption> : null}
          {noteText ? <Caption color={colors.warning}>{noteText}</Caption> : null}
        </View>
        <DepartureTime {...time} detail={joinParts(dateText, time.detail)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, alignItems: 'flex-start', gap: 1 },
  stackedBadge: { marginBottom: spacing.tiny },
  headsignRow: { alignSelf: 'stretch' },
  headsign: { flexShrink: 1 },
  cancelled: { color: colors.foregroundTertiary, textDecorationLine: 'line-through' },
  tag: { paddingVertical: 2 },
});
