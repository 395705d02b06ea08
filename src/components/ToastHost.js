import { Toasts } from '@backpackapp-io/react-native-toast';

import { colors } from '../styles/colors';
import { radii } from '../styles/spacing';
import { latinFontByWeight } from '../styles/typography';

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
  return <Toasts overrideDarkMode preventScreenReaderFromHiding defaultStyle={toastStyle} />;
}
