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

const RECONNECTION_TOAST_OPTIONS = { id: 'reconnected', width: 220, duration: 2_000 };

/** Syncs the clock with the server. While offline, the same request probes for its return. */
export function useConnectivityMonitor() {
  const { api, i18n, network, stores } = useDependencies();
  const { isOffline } = useConnectivity();
  const isForeground = useIsForeground();

  const { refetch: syncClock } = useQuery({
    queryKey: ['serverTime'],
    queryFn: async () => {
      const { now } = await getServerTime(api);
      stores.clock.getState().recordSync(toEpochMs(now));
      return now;
    },
    staleTime: 0,
    refetchInterval: isOffline ? OFFLINE_PROBE_INTERVAL_MS : CLOCK_SYNC_INTERVAL_MS,
  });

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
        if (state.isOffline !== previousState.isOffline) announceConnectivity(state, i18n.t);
      }),
    [stores, i18n],
  );
}

/** Going offline needs no toast, because each screen shows an OfflineBanner. */
function announceConnectivity({ isOffline }, t) {
  const message = t(isOffline ? 'offline.title' : 'offline.reconnected');
  AccessibilityInfo.announceForAccessibility(message);
  if (!isOffline) toast(message, RECONNECTION_TOAST_OPTIONS);
}
