import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentPadding } from '../../../components/useContentPadding';
import { SheetHandle, useSheetProps } from '../../../components/useSheetProps';
import { useLocale } from '../../../context/useLocale';
import { sizes, spacing } from '../../../styles/spacing';

const SUMMARY_HEIGHT = 96;
const FLOATING_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.medium;

/** A sheet that is dragged down to its summary for more map, or up to the header for more timeline. */
export function TripSheet({ initialHeight, children }) {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const sheetProps = useSheetProps();
  const snapPoints = useMemo(
    () => [SUMMARY_HEIGHT + insets.bottom, initialHeight, '100%'],
    [initialHeight, insets.bottom],
  );

  return (
    <BottomSheet
      {...sheetProps}
      handleComponent={ExpandHandle}
      index={1}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      topInset={insets.top + FLOATING_HEADER_HEIGHT}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, contentPadding]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** The content scrolls only in an expanded sheet, and a screen reader cannot drag it there. */
function ExpandHandle() {
  const { t } = useLocale();
  const { expand } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('routeDetail.expand')}
      hitSlop={spacing.small}
      onPress={() => expand()}
    >
      <SheetHandle />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
});
