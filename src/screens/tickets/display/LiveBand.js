import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { LiveClock } from './LiveClock';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { colors } from '../../../styles/colors';
import { getStatusTheme } from '../../../styles/ticketThemes';

const STRIPE_WIDTH = 20;
const STRIPE_PERIOD = 2 * STRIPE_WIDTH;
const STRIPE_SLANT = 32;
const BAND_HEIGHT = 60;
// The movement tells staff that this is no screenshot, so Reduce Motion does not stop it.
const TIMING = { duration: 900, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Moving stripes behind the current date and time. */
export function LiveBand({ item }) {
  const { width } = useWindowDimensions();
  const isVisible = useIsVisible();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isVisible) return undefined;
    offset.set(0);
    offset.set(
      withRepeat(withTiming(STRIPE_PERIOD, TIMING), -1, false, undefined, ReduceMotion.Never),
    );
    return () => cancelAnimation(offset);
  }, [isVisible, offset]);

  return (
    <View style={styles.band}>
      <Animated.View testID="band-stripes" style={[styles.stripes, animatedStyle]}>
        <Svg width={width + STRIPE_PERIOD} height={BAND_HEIGHT}>
          <Path d={createStripePath(width + STRIPE_PERIOD)} fill={getStatusTheme(item).stripe} />
        </Svg>
      </Animated.View>
      <LiveClock />
    </View>
  );
}

function createStripePath(totalWidth) {
  const stripe = `h${STRIPE_WIDTH}l${-STRIPE_SLANT} ${BAND_HEIGHT}h${-STRIPE_WIDTH}z`;
  const stripeCount = Math.ceil(totalWidth / STRIPE_PERIOD) + 1;
  return Array.from(
    { length: stripeCount },
    (_, index) => `M${index * STRIPE_PERIOD} 0${stripe}`,
  ).join('');
}

const styles = StyleSheet.create({
  band: {
    height: BAND_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  stripes: { position: 'absolute', top: 0, left: -STRIPE_PERIOD },
});
