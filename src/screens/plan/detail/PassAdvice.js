import { StyleSheet, View } from 'react-native';

import { usePassAdvice } from './usePassAdvice';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useLocale } from '../../../context/useLocale';
import { spacing } from '../../../styles/spacing';
import { formatYen } from '../../../utils/formatYen';
import { joinParts } from '../../../utils/joinParts';

/**
 * Names the cheapest covering pass, and says whether it beats single fares there and back.
 *
 * @param {{ itinerary: object, variant: 'footer' | 'card' }} props
 */
export function PassAdvice({ itinerary, variant }) {
  const { t, localize } = useLocale();
  const { advice, openCheckout } = usePassAdvice(itinerary);
  if (!advice) return null;

  const { product, comparison, returnFareJpy } = advice;
  const fare = returnFareJpy === undefined ? undefined : formatYen(returnFareJpy);
  const buttonProps = { label: t('routeDetail.buyPass'), onPress: () => openCheckout(advice) };
  const texts = (
    <View accessible style={variant === 'footer' && styles.footerTexts}>
      <AppText weight={600}>
        {joinParts(localize(product.name), formatYen(product.priceJpy))}
      </AppText>
      <Caption>{t(`routeDetail.advice.${comparison}`, { fare })}</Caption>
    </View>
  );

  if (variant === 'card') {
    return (
      <Card isAccented style={styles.card}>
        {texts}
        <Button {...buttonProps} />
      </Card>
    );
  }
  return (
    <ScreenFooter>
      <Row gap={spacing.medium}>
        {texts}
        <Button {...buttonProps} style={styles.footerButton} />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
  footerTexts: { flex: 1 },
  footerButton: { minWidth: '33%', maxWidth: '50%' },
});
