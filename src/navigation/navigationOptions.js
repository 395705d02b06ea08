import { DarkTheme } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../styles/colors';

export const containerProps = {
  documentTitle: { enabled: false },
  theme: {
    ...DarkTheme,
    colors: {
      ...DarkTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.divider,
    },
  },
};

export function useStackScreenOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
}
