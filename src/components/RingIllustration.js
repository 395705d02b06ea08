import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from './Icon';
import { colors } from '../styles/colors';

const SIZE = 156;
const center = { cx: SIZE / 2, cy: SIZE / 2 };

/** An icon inside the rings of Kinme's mark. */
export function RingIllustration({ icon, color = colors.accent }) {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          {...center}
          r={74}
          fill="none"
          stroke={color}
          strokeOpacity={0.25}
          strokeWidth={1.5}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
        <Circle {...center} r={58} fill={color} fillOpacity={0.07} />
        <Circle
          {...center}
          r={42}
          fill={color}
          fillOpacity={0.12}
          stroke={color}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
        <Circle cx={130} cy={26} r={5} fill={color} />
        <Circle cx={14} cy={115} r={3} fill={color} fillOpacity={0.6} />
      </Svg>
      <Icon name={icon} size={38} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
