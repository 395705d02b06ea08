import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { useLocale } from '../../../context/useLocale';
import { useServerClock } from '../../../hooks/useServerClock';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { joinParts } from '../../../utils/joinParts';
import { isPastItem } from '../../../utils/purchasedItems';
import { HOUR_MS, isPhoneOnTokyoTime } from '../../../utils/tokyoTime';

const PAPER_INKS = { label: colors.ticketInkSecondary, value: colors.ticketInk };
const PAST_INKS = { label: colors.foregroundSecondary, value: colors.foreground };

/** The holder, the item's number in its order, and the validity period. */
export function TicketFacts({ item, itemNumber, itemCount }) {
  const { t, formatDate } = useLocale();
  const nowMs = useServerClock(HOUR_MS);
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, hasLargeText && styles.stackedRow];
  const inks = isPastItem(item) ? PAST_INKS : PAPER_INKS;
  const timeZoneLabel = !isPhoneOnTokyoTime(nowMs) && t('common.japanTime');

  return (
    <View style={styles.facts}>
      <Row style={rowStyle}>
        <Fact inks={inks} label={t('ticketDisplay.holder')} value={item.holderName} />
        <Fact
          isTrailing={!hasLargeText}
          inks={inks}
          label={t(`ticketDisplay.numberLabel.${item.kind}`)}
          value={t('ticketDisplay.number', { itemNumber, itemCount })}
        />
      </Row>
      <Row canWrap={!hasLargeText} style={rowStyle}>
        <Fact
          inks={inks}
          label={t('ticketDisplay.validFrom')}
          value={t('ticketDisplay.dayStart', { date: formatDate(item.firstDate, 'short') })}
        />
        <Fact
          isTrailing={!hasLargeText}
          inks={inks}
          label={joinParts(t('ticketDisplay.validUntil'), timeZoneLabel)}
          value={t('ticketDisplay.dayEnd', { date: formatDate(item.lastDate, 'short') })}
        />
      </Row>
    </View>
  );
}

function Fact({ label, value, inks, isTrailing = false }) {
  const align = isTrailing ? 'right' : 'left';
  return (
    <View accessible style={isTrailing ? styles.trailingFact : styles.leadingFact}>
      <AppText variant="tag" weight={400} color={inks.label} align={align}>
        {label}
      </AppText>
      <AppText weight={700} color={inks.value} align={align}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingBottom: spacing.large },
  row: { alignItems: 'flex-start' },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', rowGap: spacing.small },
  leadingFact: { flexShrink: 1 },
  trailingFact: { maxWidth: '100%', marginLeft: 'auto' },
});
