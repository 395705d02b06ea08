import { toast } from '@backpackapp-io/react-native-toast';
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnectivity } from './useConnectivity';
import { useIsForeground } from './useIsVisible';
import { CLOCK_SYNC_INTERVAL_MS, OFFLINE_PROBE_INTERVAL_MS } from '../config/api';
import { useDependencies } from '../context/DependenciesContext';
import { getServerTime } from '../services/timeService';
import { toEpochMs } from '../utils/tokyoTime';

// Narrow enough to leave the header's buttons uncovered.
const CONNECTION_TOAST_OPTIONS = { id: 'connectionLost', width: 176, duration: 2_000 };

/** Syncs the clock with the server. While offline, the same request probes for its return. */
export function useConnectivityMonitor() {
  const { api, i18n, network, stores } = useDependencies();
  const { isOffline } = useConnectivity();
  const isForeground = useIsForeground();

  const { refetch: syncClock, data: lastServerTime } = useQuery({
    queryKey: ['serverTime'],
    queryFn: async () => {
      const { now } = await getServerTime(api);
      stores.clock.getState().recordSync(toEpochMs(now));
      return now;
    },
    staleTime: 0,
    refetchInterval: isOffline ? OFFLINE_PROBE_INTERVAL_MS : CLOCK_SYNC_INTERVAL_MS,
  });
  const hasLostConnection = isOffline && lastServerTime !== undefined;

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
  useEffect(() => {
    if (hasLostConnection) toast(i18n.t('offline.connectionLost'), CONNECTION_TOAST_OPTIONS);
  }, [hasLostConnection, i18n]);
}
