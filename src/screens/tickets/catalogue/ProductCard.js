import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { modeAppearances } from '../../../styles/appearances';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { getProductTheme } from '../../../styles/ticketThemes';
import { formatYen } from '../../../utils/formatYen';
import { joinLabelParts } from '../../../utils/joinParts';
import { PassFace } from '../PassFace';
import { useItemText } from '../useItemText';

const MODE_ORDER = ['train', 'bus'];
const MIN_DESCRIPTION_WIDTH = 96;

export function ProductCard({ product, area, onPress }) {
  const { t, localize, getSignName } = useLocale();
  const { formatModes } = useItemText();
  const { fontScale } = useWindowDimensions();
  const { ink } = getProductTheme(product);
  const name = localize(product.name);
  const validity = t('passCatalogue.validity', { count: product.validityDays });
  const description = area && localize(area.description);
  const price = formatYen(product.priceJpy);

  return (
    <PressableScale
      aria-label={joinLabelParts(name, formatModes(product), validity, description, price)}
      accessibilityHint={t('passCatalogue.opensCheckout')}
      onPress={onPress}
      style={styles.card}
    >
      <PassFace
        area={product.area}
        modes={product.modes}
        overline={validity}
        title={name}
        subtitle={getSignName(product.name)}
      >
        <Row gap={spacing.medium} canWrap>
          {MODE_ORDER.filter((mode) => product.modes.includes(mode)).map((mode) => (
            <Row key={mode} gap={spacing.tiny}>
              <Icon name={modeAppearances[mode].icon} size={17} color={ink} />
              <AppText variant="label" color={ink}>
                {t(`modes.${mode}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      </PassFace>
      <Row canWrap style={styles.footer}>
        <Caption style={[styles.description, { minWidth: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          {description}
        </Caption>
        <AppText variant="title" isTabular>
          {price}
        </AppText>
        <Icon name="chevron-forward" size={17} color={colors.foregroundSecondary} />
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.pass, backgroundColor: colors.surfaceRaised, overflow: 'hidden' },
  footer: {
    minHeight: 64,
    alignContent: 'center',
    paddingVertical: spacing.medium,
    paddingLeft: spacing.screen,
    paddingRight: spacing.large,
  },
  description: { flex: 1, marginRight: spacing.small },
});
