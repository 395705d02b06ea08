import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { useLocale } from '../../../context/useLocale';
import { useSettingsStore } from '../../../hooks/useStores';
import { mapLayerAppearances } from '../../../styles/mapAppearances';
import { spacing } from '../../../styles/spacing';

export function LayerChips() {
  const { t } = useLocale();
  const enabledLayers = useSettingsStore((state) => state.mapLayers);
  const toggleMapLayer = useSettingsStore((state) => state.toggleMapLayer);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {Object.entries(mapLayerAppearances).map(([layer, { icon, color }]) => (
        <Chip
          key={layer}
          role="checkbox"
          label={t(`map.layers.${layer}`)}
          icon={enabledLayers[layer] ? icon : `${icon}-outline`}
          color={color}
          isSelected={enabledLayers[layer]}
          onPress={() => toggleMapLayer(layer)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.small, paddingHorizontal: spacing.screen },
});
