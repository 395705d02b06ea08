import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Row } from './Row';
import { useLocale } from '../context/useLocale';
import { colors } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/spacing';

/** A pulsing placeholder. Its children are SkeletonBlocks and SkeletonRows in the content's shape. */
export function Skeleton({ style, children }) {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height, radius = radii.tag }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Placeholders in the shape of `rowCount` ListRows. */
export function SkeletonRows({ rowCount }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap={spacing.medium} style={styles.row}>
      <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} radius={radii.tile} />
      <View style={styles.lines}>
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="38%" height={10} />
      </View>
    </Row>
  ));
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.medium },
  block: { backgroundColor: colors.surfaceControl },
  row: { paddingVertical: spacing.small },
  lines: { flex: 1, gap: spacing.small },
});
