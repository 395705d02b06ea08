import { toast } from '@backpackapp-io/react-native-toast';
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useConnectivity } from './useConnectivity';
import { useIsForeground } from './useIsVisible';
import { CLOCK_SYNC_INTERVAL_MS, OFFLINE_PROBE_INTERVAL_MS } from '../config/api';
import { useDependencies } from '../context/DependenciesContext';
import { getServerTime } from '../services/timeService';
import { toEpochMs } from '../utils/tokyoTime';

// One id makes each message replace the last while the signal comes and goes.
const CONNECTIVITY_TOAST_OPTIONS = { id: 'connectivity', duration: 2_000 };

/** Syncs the clock with the server. While offline, the same request probes for its return. */
export function useConnectivityMonitor() {
  const { api, i18n, network, stores } = useDependencies();
  const { isOffline } = useConnectivity();
  const isForeground = useIsForeground();

  const { refetch: syncClock, dataUpdatedAt } = useQuery({
    queryKey: ['serverTime'],
    queryFn: async () => {
      const { now } = await getServerTime(api);
      stores.clock.getState().recordSync(toEpochMs(now));
      return now;
    },
    staleTime: 0,
    refetchInterval: isOffline ? OFFLINE_PROBE_INTERVAL_MS : CLOCK_SYNC_INTERVAL_MS,
  });
  const hasSynced = dataUpdatedAt > 0;

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        if (isConnected) syncClock({ cancelRefetch: false });
        else stores.connectivity.getState().setOffline(true);
      }),
    [network, stores, syncClock],
  );

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(
    () =>
      stores.connectivity.subscribe((state, previousState) => {
        // A launch without a connection has lost nothing, and shows only the banner.
        const hasChanged = state.isOffline !== previousState.isOffline;
        if (hasChanged && (hasSynced || !state.isOffline)) announceConnectivity(state, i18n.t);
      }),
    [hasSynced, stores, i18n],
  );
}

function announceConnectivity({ isOffline }, t) {
  const message = t(isOffline ? 'offline.connectionLost' : 'offline.reconnected');
  AccessibilityInfo.announceForAccessibility(message);
  toast(message, CONNECTIVITY_TOAST_OPTIONS);
}
