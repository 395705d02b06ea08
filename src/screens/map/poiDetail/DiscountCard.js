import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { GradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useLocale } from '../../../context/useLocale';
import { useToday } from '../../../hooks/useToday';
import { colors, gradients } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';

/** `discount` is undefined until it has loaded, and null when the server has no current offer. */
export function DiscountCard({ discount, error, onRetry }) {
  const { t } = useLocale();
  const today = useToday();

  if (discount?.discountValidUntil >= today) return <Coupon {...discount} />;
  if (discount !== undefined) return <Notice title={t('discount.ended')} />;
  if (error) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={240} radius={radii.pass} />
    </Skeleton>
  );
}

function Coupon({ discountCode, discountText, discountValidUntil }) {
  const { t, localize, getSignName, formatDate } = useLocale();
  const textForStaff = getSignName(discountText);

  return (
    <>
      <View style={styles.coupon}>
        <GradientFill gradient={gradients.widePass} direction="diagonal" />
        <Row>
          <Icon name="pricetag" size={15} color={colors.onAccent} />
          <AppText variant="sectionLabel" color={colors.onAccent} style={styles.label}>
            {t('discount.couponLabel')}
          </AppText>
        </Row>
        <View>
          <AppText variant="title" color={colors.onAccent}>
            {localize(discountText)}
          </AppText>
          {textForStaff ? <AppText color={colors.onAccent}>{textForStaff}</AppText> : null}
        </View>
        <View style={styles.codeBox}>
          <AppText
            selectable
            variant="title"
            align="center"
            color={colors.accent}
            style={styles.code}
          >
            {discountCode}
          </AppText>
        </View>
        <AppText variant="label" align="center" color={colors.onAccent}>
          {t('discount.validUntil', { date: formatDate(discountValidUntil, 'withYear') })}
        </AppText>
      </View>
      <Caption align="center">{t('discount.hint')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  coupon: {
    gap: spacing.medium,
    padding: spacing.screen,
    borderRadius: radii.pass,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  codeBox: {
    padding: spacing.medium,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  code: { fontSize: 22, letterSpacing: 1 },
});
