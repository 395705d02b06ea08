import { Toasts } from '@backpackapp-io/react-native-toast';

import { colors } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/spacing';
import { latinFontByWeight } from '../styles/typography';

// Toasts appear below a screen's header, and leave its title and buttons uncovered.
const HEADER_INSETS = { top: sizes.touchTarget + spacing.small };

const toastStyle = {
  pressable: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceControl,
  },
  text: {
    color: colors.foreground,
    fontFamily: latinFontByWeight[600],
    fontSize: 14,
    textAlign: 'center',
  },
};

/** Draws the messages sent with the toast library's `toast()`. */
export function ToastHost() {
  return (
    <Toasts
      overrideDarkMode
      preventScreenReaderFromHiding
      extraInsets={HEADER_INSETS}
      defaultStyle={toastStyle}
    />
  );
}
