import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Returns a key that, on Android, changes whenever the screen regains focus.
 *
 * There, react-native-maps sets its features aside while the screen is detached and adds them back
 * afterwards, including those that were removed in between (MapView.onAttachedToWindow).
 */
export function useNativeMapKey() {
  const isFocused = useIsFocused();
  const [focus, setFocus] = useState({ isFocused, count: 0 });
  if (focus.isFocused !== isFocused) {
    setFocus({ isFocused, count: isFocused ? focus.count + 1 : focus.count });
  }
  return Platform.OS === 'android' ? focus.count : 0;
}
