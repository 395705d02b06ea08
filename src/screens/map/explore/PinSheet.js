import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MobilityStationSummary } from './MobilityStationSummary';
import { PoiSummary } from './PoiSummary';
import { StopSummary } from './StopSummary';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useSheetProps } from '../../../components/useSheetProps';
import { useLocale } from '../../../context/useLocale';
import { spacing } from '../../../styles/spacing';

const HANDLE_HEIGHT = 28;
const MAX_WINDOW_FRACTION = 0.58;

const summaryByItemKind = {
  poi: PoiSummary,
  station: StopSummary,
  bus_stop: StopSummary,
  bike: MobilityStationSummary,
  car: MobilityStationSummary,
};

/** The selected pin's sheet. It is not modal, so the map above it stays usable. */
export function PinSheet({ item, onHeightChange, onClose }) {
  const { localize } = useLocale();
  const sheetProps = useSheetProps();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const Summary = summaryByItemKind[item.kind];
  const name = localize(item.name);

  useAndroidBackButton(onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(name);
  }, [name]);

  function handleLayout({ nativeEvent }) {
    onHeightChange(Math.min(maxHeight, nativeEvent.layout.height + HANDLE_HEIGHT));
  }

  return (
    <BottomSheet
      {...sheetProps}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View onLayout={handleLayout} onAccessibilityEscape={onClose} style={styles.content}>
          <Summary key={item.id} item={item} onClose={onClose} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.screen, paddingBottom: spacing.large },
});
