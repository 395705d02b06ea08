import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const TIMING = { duration: 110 };

/**
 * The base of every control: it shrinks while pressed.
 *
 * @param {import('react-native').PressableProps} props `style` cannot be a function
 */
export function PressableScale({ style, ...pressableProps }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, TIMING))}
      onPressOut={() => scale.set(withTiming(1, TIMING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
