import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Line } from 'react-native-svg';

import { colors } from '../../../styles/colors';

const WIDTH = 40;
const TIP_Y = 54;

/** A pin whose tip is at the centre of its parent. */
export function CenterPin({ color }) {
  const x = WIDTH / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={WIDTH} height={2 * TIP_Y}>
        <Ellipse cx={x} cy={TIP_Y} rx={9} ry={4} fill={color} fillOpacity={0.3} />
        <Line
          x1={x}
          y1={30}
          x2={x}
          y2={TIP_Y}
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={x} cy={19} r={11.5} fill={colors.background} stroke={color} strokeWidth={11} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
