import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { LiveBand } from './LiveBand';
import { Perforation } from './Perforation';
import { StatusStamp } from './StatusStamp';
import { TicketFacts } from './TicketFacts';
import { TicketHeader } from './TicketHeader';
import { useIsCompact } from '../../../components/useIsCompact';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { isPastItem } from '../../../utils/purchasedItems';

const QR_CODE_SIZE = 196;
const COMPACT_QR_CODE_SIZE = 156;

/** @param {{ item: import('../../../utils/purchasedItems').PurchasedItem, orderItems: object[] }} props */
export function TicketCard({ item, orderItems }) {
  const { t } = useLocale();
  const isCompact = useIsCompact();
  const isPast = isPastItem(item);
  // Tickets that were used at another time admit nobody now, so they are not counted with this one.
  const travellerCount = orderItems.filter(
    ({ status, usedAt }) => status === item.status && usedAt === item.usedAt,
  ).length;

  return (
    <View style={styles.card}>
      <TicketHeader item={item} travellerCount={travellerCount} />
      {!isPast && <LiveBand item={item} />}
      <View style={isPast ? styles.pastBody : styles.body}>
        {isPast ? (
          <StatusStamp item={item} />
        ) : (
          <View accessible role="img" aria-label={t('ticketDisplay.qrCode')} style={styles.qrCode}>
            <QRCode
              value={item.qrPayload}
              size={isCompact ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE}
              color={colors.ticketInk}
              backgroundColor={colors.ticketPaper}
            />
          </View>
        )}
        <Perforation />
        <TicketFacts
          item={item}
          itemNumber={orderItems.indexOf(item) + 1}
          itemCount={orderItems.length}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.pass, overflow: 'hidden' },
  body: { backgroundColor: colors.ticketPaper },
  pastBody: { backgroundColor: colors.surfaceRaised },
  qrCode: { alignItems: 'center', paddingTop: spacing.screen, paddingBottom: spacing.small },
});
