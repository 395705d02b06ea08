import { colors } from './colors';

// Written out, because importing MD3DarkTheme bundles all of Paper and its icon font.
export const paperTheme = {
  version: 3,
  isV3: true,
  dark: true,
  animation: { scale: 1 },
  colors: {
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.foreground,
    outlineVariant: colors.divider,
    error: colors.danger,
  },
};
