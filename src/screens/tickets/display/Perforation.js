import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Row } from '../../../components/Row';
import { colors } from '../../../styles/colors';

const NOTCH_SIZE = 24;

/** A dashed tear line between two notches. */
export function Perforation() {
  return (
    <Row aria-hidden style={styles.row}>
      <View style={styles.notch} />
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.foregroundTertiary}
            strokeOpacity={0.4}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -NOTCH_SIZE / 2 },
  line: { flex: 1 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: NOTCH_SIZE / 2,
    backgroundColor: colors.background,
  },
});
