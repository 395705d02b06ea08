import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../styles/colors';

/** A decorative Ionicons glyph. The control around it carries the label. */
export function Icon({ name, size = 20, color = colors.foreground, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
