import { StyleSheet, View } from 'react-native';

import { usePassAdvice } from './usePassAdvice';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { Row } from '../../../components/Row';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useLocale } from '../../../context/useLocale';
import { spacing } from '../../../styles/spacing';
import { formatYen } from '../../../utils/formatYen';
import { joinParts } from '../../../utils/joinParts';

// Larger text would leave no room for the timeline on a small phone.
const MAX_FONT_SCALE = 1.3;

/** Names the cheapest covering pass, and says whether it beats single fares there and back. */
export function PassAdviceFooter({ itinerary }) {
  const { t, localize } = useLocale();
  const { advice, openCheckout } = usePassAdvice(itinerary);
  if (!advice) return null;

  const { product, comparison, returnFareJpy } = advice;
  const fare = returnFareJpy === undefined ? undefined : formatYen(returnFareJpy);
  return (
    <ScreenFooter>
      <Row gap={spacing.medium}>
        <View accessible style={styles.texts}>
          <AppText weight={600} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {joinParts(localize(product.name), formatYen(product.priceJpy))}
          </AppText>
          <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`routeDetail.advice.${comparison}`, { fare })}
          </Caption>
        </View>
        <Button
          label={t('routeDetail.buyPass')}
          onPress={() => openCheckout(advice)}
          style={styles.button}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  button: { minWidth: '33%', maxWidth: '45%' },
});
