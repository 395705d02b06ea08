import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { radii, sizes, spacing } from '../../../styles/spacing';
import { joinLabelParts } from '../../../utils/joinParts';
import { PassFace } from '../PassFace';
import { useItemText } from '../useItemText';

/** @param {{ group: import('../../../utils/purchasedItems').ItemGroup, onPress: () => void }} props */
export function ActiveItemCard({ group, onPress }) {
  const { t, localize } = useLocale();
  const { formatLastDay } = useItemText();
  const name = localize(group.name);
  const overline = t(`ticketList.count.${group.kind}`, { count: group.count });
  const validity = t(`ticketList.validity.${group.kind}`, { day: formatLastDay(group) });
  const actionLabel = t(`ticketList.show.${group.kind}`);

  return (
    <PressableScale
      aria-label={joinLabelParts(actionLabel, name, overline, validity)}
      onPress={onPress}
      style={styles.card}
    >
      <PassFace
        area={group.area}
        modes={group.modes}
        overline={overline}
        title={name}
        subtitle={validity}
      >
        <Row style={styles.action}>
          <Icon name="qr-code" size={18} />
          <AppText weight={600}>{actionLabel}</AppText>
        </Row>
      </PassFace>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.pass, overflow: 'hidden' },
  action: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.large,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
