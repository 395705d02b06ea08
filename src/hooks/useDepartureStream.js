import { useEffect } from 'react';

import { useConnectivity } from './useConnectivity';
import { useIsVisible } from './useIsVisible';
import { STREAM_MAX_RETRY_DELAY_MS, STREAM_MIN_RETRY_DELAY_MS } from '../config/departures';
import { useDependencies } from '../context/DependenciesContext';
import { getDeparturesQueryKey } from '../services/departureCache';
import { streamDepartures } from '../services/stopService';

/** Writes a stop's pushed departures into useDepartures' query while the screen is visible. */
export function useDepartureStream(stopId) {
  const dependencies = useDependencies();
  const isVisible = useIsVisible();
  const { isOffline } = useConnectivity();

  useEffect(() => {
    if (isVisible && !isOffline) return subscribeToDepartures(dependencies, stopId);
  }, [dependencies, stopId, isVisible, isOffline]);
}

/** Keeps a stream open, reconnecting with exponential backoff, until the result is called. */
function subscribeToDepartures(dependencies, stopId) {
  const controller = new AbortController();
  let retryDelayMs = STREAM_MIN_RETRY_DELAY_MS;
  let retryTimeoutId;

  function onDepartures(departureList) {
    dependencies.queryClient.setQueryData(getDeparturesQueryKey(stopId), departureList);
  }

  async function connect() {
    const startMs = Date.now();
    try {
      await streamDepartures(dependencies, stopId, { signal: controller.signal, onDepartures });
    } catch {
      // Polling keeps the list current, and reports a lost connection.
    }
    if (controller.signal.aborted) return;
    if (Date.now() - startMs >= STREAM_MAX_RETRY_DELAY_MS) retryDelayMs = STREAM_MIN_RETRY_DELAY_MS;
    retryTimeoutId = setTimeout(connect, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, STREAM_MAX_RETRY_DELAY_MS);
  }

  connect();
  return () => {
    controller.abort();
    clearTimeout(retryTimeoutId);
  };
}
