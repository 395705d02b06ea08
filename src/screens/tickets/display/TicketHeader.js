import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useIsCompact } from '../../../components/useIsCompact';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { getStatusTheme, itemStatusAppearances } from '../../../styles/ticketThemes';
import { formatDate } from '../../../utils/formatDate';
import { joinParts } from '../../../utils/joinParts';
import { getPassVariant } from '../../../utils/passVariants';

const MAX_FONT_SCALE = 1.15;

/** What staff check, in Japanese whatever the app's language: status, count, product and date. */
export function TicketHeader({ item, travellerCount }) {
  const { t, localize, getSignName } = useLocale();
  const isCompact = useIsCompact();
  const { gradient, ink } = getStatusTheme(item);
  const { icon, color } = itemStatusAppearances[item.status];
  const translateForStaff = (key, values) => t(key, { ...values, lng: 'ja' });
  const statusKey = `itemStatuses.${item.status}`;
  const scopeKey = item.modes
    ? `passVariants.${getPassVariant(item.modes)}`
    : 'ticketDisplay.admission';
  const { key: dateKey, date } = getKeyDate(item);
  const signName = getSignName(item.name);
  const isActive = item.status === 'active';
  const statusSeparator = isCompact && !isActive ? '\n' : ' ';
  // A venue's name can be long, and its ticket needs room for "Use now".
  const hasLargeName = item.kind === 'pass' && !isCompact;

  return (
    <View accessible style={[styles.header, isCompact && styles.compactHeader]}>
      <GradientFill gradient={gradient} direction="diagonal" />
      <Row isSpread style={styles.statusRow}>
        <Row gap={6} style={styles.status}>
          <Icon name={icon} color={color} />
          <StaffText
            variant={isActive ? 'heading' : 'label'}
            weight={700}
            color={color}
            style={styles.statusText}
          >
            {translateForStaff(statusKey) + statusSeparator + t(statusKey, { lng: 'en' })}
          </StaffText>
        </Row>
        <Row gap={spacing.tiny}>
          <Icon name="people" size={22} color={ink} />
          <StaffText variant="title" weight={800} color={ink}>
            {translateForStaff('ticketList.count.pass', { count: travellerCount })}
          </StaffText>
        </Row>
      </Row>
      <StaffText
        variant={hasLargeName ? 'title' : 'heading'}
        weight={800}
        color={ink}
        numberOfLines={isCompact && signName ? 1 : undefined}
        style={hasLargeName && styles.largeName}
      >
        {localize(item.name)}
      </StaffText>
      <StaffText weight={600} color={ink}>
        {joinParts(signName, translateForStaff(scopeKey))}
      </StaffText>
      <StaffText variant="title" weight={800} color={ink}>
        {formatDate(date, 'short', 'ja')}
        <StaffText variant="bodyStrong" color={ink}>
          {translateForStaff(dateKey, { weekday: formatDate(date, 'weekday', 'ja') })}
        </StaffText>
      </StaffText>
    </View>
  );
}

/** Scales only a little, so that staff see the header, the band and the QR code together. */
function StaffText(props) {
  return <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

/** Returns the one date that staff need, and the translation key of the words after it. */
function getKeyDate({ kind, status, firstDate, lastDate }) {
  if (kind === 'ticket') return { key: 'ticketDisplay.dateSuffix.only', date: firstDate };
  if (status === 'upcoming') return { key: 'ticketDisplay.dateSuffix.from', date: firstDate };
  return { key: 'ticketDisplay.dateSuffix.until', date: lastDate };
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: spacing.screen, paddingVertical: spacing.large },
  compactHeader: { paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  statusRow: { marginBottom: 6 },
  status: {
    flexShrink: 1,
    minHeight: 36,
    paddingVertical: spacing.tiny,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  statusText: { flexShrink: 1 },
  largeName: { fontSize: 30, lineHeight: 36 },
});
