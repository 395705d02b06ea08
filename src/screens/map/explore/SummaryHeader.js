import { StyleSheet, View } from 'react-native';

import { describeMapItem } from './describeMapItem';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { getMapItemAppearance } from '../../../styles/mapAppearances';
import { sizes, spacing } from '../../../styles/spacing';
import { joinParts } from '../../../utils/joinParts';

/** The picture, names and close button of a pin's sheet. `children` go under the names. */
export function SummaryHeader({ item, picture, onClose, children }) {
  const locale = useLocale();

  return (
    <Row gap={spacing.medium}>
      {picture ?? <IconTile {...getMapItemAppearance(item)} size={sizes.touchTarget} />}
      <View style={styles.body}>
        <Row gap={0}>
          <View style={styles.names}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
              {locale.localize(item.name)}
            </AppText>
            <Caption>
              {joinParts(locale.getSignName(item.name), describeMapItem(item, locale))}
            </Caption>
          </View>
          <IconButton
            icon="close"
            color={colors.foregroundSecondary}
            label={locale.t('common.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </Row>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.small },
  names: { flex: 1, gap: 2 },
  closeButton: {
    alignSelf: 'flex-start',
    marginTop: -10,
    marginRight: -spacing.medium,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});
