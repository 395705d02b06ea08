import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '../context/DependenciesContext';
import { MINUTE_MS } from '../utils/tokyoTime';

/**
 * Returns the server-corrected time in epoch milliseconds, rounded down to `resolutionMs`, and
 * renders the caller again whenever that value changes. Midnight is always such a change.
 */
export function useServerClock(resolutionMs = MINUTE_MS) {
  const clockStore = useDependencies().stores.clock;
  const { getNowMs } = clockStore.getState();

  const subscribe = useCallback(
    (notify) => {
      let timeoutId;
      function handleTick() {
        notify();
        clearTimeout(timeoutId);
        timeoutId = setTimeout(handleTick, resolutionMs - (getNowMs() % resolutionMs));
      }
      handleTick();
      const unsubscribeFromSyncs = clockStore.subscribe(handleTick);
      // Timers stop while the phone sleeps.
      const appStateSubscription = AppState.addEventListener('change', handleTick);
      return () => {
        clearTimeout(timeoutId);
        unsubscribeFromSyncs();
        appStateSubscription.remove();
      };
    },
    [clockStore, getNowMs, resolutionMs],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.floor(getNowMs() / resolutionMs) * resolutionMs,
  );
}
