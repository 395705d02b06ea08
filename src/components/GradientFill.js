import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

const START = { x: 0, y: 0 };
const endByDirection = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

/** A gradient behind its siblings. A rounded parent needs `overflow: 'hidden'`. */
export function GradientFill({ gradient, direction = 'vertical' }) {
  return (
    <LinearGradient
      colors={gradient}
      start={START}
      end={endByDirection[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
