import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { WaypointTime } from './WaypointTime';
import { modeAppearances } from '../../../styles/appearances';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';

const TIME_COLUMN_WIDTH = 44;
const MAX_TIME_SCALE = 1.5;
const NODE_SIZE = 16;
// Centres the node on the first line of text.
const NODE_OFFSET = 3;

/**
 * A step's time, its node and the line to the next node, beside its description.
 *
 * @param {{ step: import('../../../utils/itineraryTimeline').TimelineStep, children: import('react').ReactNode }} props
 */
export function TimelineRow({ step: { kind, waypoint }, children }) {
  const { fontScale } = useWindowDimensions();
  const { color } = modeAppearances[waypoint.leg.mode];

  return (
    <View style={styles.row}>
      <View style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_SCALE) }}>
        <WaypointTime waypoint={waypoint} maxFontSizeMultiplier={MAX_TIME_SCALE} />
      </View>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.node, { borderColor: kind === 'arrival' ? colors.accent : color }]} />
        {kind === 'ride' && <View style={[styles.solidLine, { backgroundColor: color }]} />}
        {(kind === 'walk' || kind === 'transfer') && <DottedLine />}
      </View>
      <View style={[styles.description, kind !== 'arrival' && styles.spaced]}>{children}</View>
    </View>
  );
}

// iOS draws no dotted border on a single side.
function DottedLine() {
  return (
    <View style={styles.dottedLine}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={6}
          y2="100%"
          stroke={colors.foregroundTertiary}
          strokeWidth={4}
          strokeDasharray="0.1 9"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  rail: { width: NODE_SIZE, alignItems: 'center', top: NODE_OFFSET },
  node: { width: NODE_SIZE, height: NODE_SIZE, borderRadius: NODE_SIZE / 2, borderWidth: 4 },
  solidLine: { flex: 1, width: 6, marginVertical: -2 },
  dottedLine: { flex: 1, width: NODE_SIZE },
  description: { flex: 1 },
  spaced: { paddingBottom: spacing.medium },
});
