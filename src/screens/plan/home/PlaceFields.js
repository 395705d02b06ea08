import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useLocale } from '../../../context/useLocale';
import { usePlanStore } from '../../../hooks/useStores';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';

export function PlaceFields() {
  const { t } = useLocale();
  const swapPlaces = usePlanStore((state) => state.swapPlaces);
  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        <PlaceField field="origin" icon="navigate" iconColor={colors.accent} />
        <Divider bold />
        <PlaceField field="destination" icon="location" iconColor={colors.train} />
      </View>
      <IconButton
        icon="swap-vertical"
        label={t('plan.swap')}
        onPress={swapPlaces}
        style={styles.swapButton}
      />
    </Card>
  );
}

function PlaceField({ field, ...rowProps }) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const place = usePlanStore((state) => state[field]);
  return (
    <ListRow
      overline={t(`plan.${field}`)}
      title={place ? localize(place.name) : t(`plan.${field}Placeholder`)}
      titleColor={place ? colors.foreground : colors.foregroundTertiary}
      trailing={null}
      onPress={() => navigation.navigate('PlaceSearch', { field })}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 14,
    paddingVertical: 0,
  },
  fields: { flex: 1 },
  swapButton: { backgroundColor: colors.surfaceControl },
});
