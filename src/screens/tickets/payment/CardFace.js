import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { GradientFill } from '../../../components/GradientFill';
import { IconTile } from '../../../components/IconTile';
import { useLocale } from '../../../context/useLocale';
import { applyOpacity, colors, gradients } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { ticketThemes } from '../../../styles/ticketThemes';
import { formatCardExpiry, formatCardName } from '../../../utils/paymentCard';

/** The saved card, or an empty slot of the same shape when `card` is null. */
export function CardFace({ card, isExpired }) {
  const { t } = useLocale();

  if (!card) {
    return (
      <View accessible style={[styles.face, styles.emptySlot]}>
        <IconTile icon="card" size={56} />
        <AppText variant="heading" align="center">
          {t('paymentProfile.emptyTitle')}
        </AppText>
        <Caption align="center">{t('paymentProfile.emptyMessage')}</Caption>
      </View>
    );
  }
  return (
    <View accessible style={styles.face}>
      <GradientFill gradient={ticketThemes.paymentCard.gradient} direction="diagonal" />
      <View style={styles.ring} />
      <View style={styles.chip}>
        <GradientFill gradient={gradients.widePass} direction="diagonal" />
      </View>
      <View>
        <AppText variant="title" isTabular>
          {formatCardName(card)}
        </AppText>
        <AppText color={isExpired ? colors.danger : colors.foregroundSecondary}>
          {t(isExpired ? 'paymentProfile.expiredOn' : 'paymentProfile.expiresOn', {
            expiry: formatCardExpiry(card),
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 196,
    justifyContent: 'space-between',
    gap: spacing.small,
    padding: spacing.section,
    borderRadius: radii.pass,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.accent, 0.45),
    backgroundColor: applyOpacity(colors.accent, 0.04),
  },
  chip: { width: 46, height: 34, borderRadius: radii.tag, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 210,
    height: 210,
    borderRadius: 105,
    borderWidth: 44,
    borderColor: applyOpacity(colors.accent, 0.1),
  },
});
