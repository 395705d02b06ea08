import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayerChips } from './LayerChips';
import { LayerStatus } from './LayerStatus';
import { Notice } from '../../../components/Notice';
import { StatusBarScrim } from '../../../components/StatusBarScrim';
import { useDependencies } from '../../../context/DependenciesContext';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { sizes, spacing } from '../../../styles/spacing';

/** The height of the chips. The notices under them come and go without moving the map. */
export const MAP_HEADER_HEIGHT = spacing.small + sizes.touchTarget;

export function MapHeader({ layers, locationProblem }) {
  const { t } = useLocale();
  const { openSettings } = useDependencies();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.small }]}>
      <StatusBarScrim extraHeight={MAP_HEADER_HEIGHT + spacing.section} />
      <LayerChips />
      <LayerStatus layers={layers} style={styles.notice} />
      {locationProblem && (
        <Notice
          role={locationProblem === 'denied' ? 'button' : 'status'}
          aria-live="polite"
          icon="navigate"
          title={t(`map.locationProblems.${locationProblem}`)}
          onPress={locationProblem === 'denied' ? () => openSettings() : undefined}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.small, pointerEvents: 'box-none' },
  notice: { marginHorizontal: spacing.screen, backgroundColor: colors.surfaceControl },
});
