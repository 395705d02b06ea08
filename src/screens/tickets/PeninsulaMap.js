import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import outline from '../../../assets/illustrations/izuOutline.json';
import { ticketThemes } from '../../styles/ticketThemes';

const linesByArea = {
  east: { train: outline.eastRail, bus: outline.eastBus },
  wide: { train: outline.eastRail + outline.otherRail, bus: outline.eastBus + outline.otherBus },
};
const strokeByMode = {
  train: { strokeWidth: 9 },
  bus: { strokeWidth: 4.5, strokeOpacity: 0.8 },
};

/** The Izu Peninsula with the lines that a pass covers, at the top right of its box. */
export function PeninsulaMap({ area, modes, style }) {
  const { land, ink } = ticketThemes[area];
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${outline.width} ${outline.height}`}
        preserveAspectRatio="xMaxYMin meet"
      >
        <Path d={outline.land} fill={land} />
        <G fill="none" stroke={ink} strokeLinecap="round" strokeLinejoin="round">
          {modes.map((mode) => (
            <Path key={mode} d={linesByArea[area][mode]} {...strokeByMode[mode]} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
