import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground() {
  // The state can be unknown during launch, which counts as the foreground.
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}

/** The one "focused and in the foreground" signal that gates polling, streams and brightness. */
export function useIsVisible() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
