import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';

export function MapControls({ bottom, isLocating, onLocate, onOpenList }) {
  const { t } = useLocale();
  return (
    <View style={[styles.controls, { bottom: bottom + spacing.medium }]}>
      <IconButton
        icon="list"
        label={t('map.showList')}
        onPress={onOpenList}
        style={styles.button}
      />
      <IconButton
        icon="navigate"
        color={colors.accent}
        label={t('map.locate')}
        isLoading={isLocating}
        onPress={onLocate}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.screen, gap: spacing.small },
  button: { borderColor: colors.outline, backgroundColor: colors.surfaceControl },
});
