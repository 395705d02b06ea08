import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipStrip } from '../../../components/ChipStrip';
import { useLocale } from '../../../context/useLocale';
import { useSettingsStore } from '../../../hooks/useStores';
import { mapLayerAppearances } from '../../../styles/mapAppearances';

export function LayerChips() {
  const { t } = useLocale();
  const enabledLayers = useSettingsStore((state) => state.mapLayers);
  const toggleMapLayer = useSettingsStore((state) => state.toggleMapLayer);

  return (
    <ChipStrip style={styles.strip}>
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
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  // Its parents have no side padding for the strip to extend into.
  strip: { marginHorizontal: 0 },
});
