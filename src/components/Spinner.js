import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors } from '../styles/colors';

/** A decorative progress indicator. The text or control beside it says what is in progress. */
export function Spinner({ size = 18, color = colors.accent }) {
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={color} />
    </View>
  );
}
