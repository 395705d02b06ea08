import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePois } from './usePois';
import { useSettingsStore } from './useStores';
import { useDependencies } from '../context/DependenciesContext';
import { listMobilityStations } from '../services/mobilityStationService';
import { listStops } from '../services/stopService';
import { createClusterIndex } from '../utils/mapClusters';
import { groupMapItems, layerByItemKind } from '../utils/mapItems';
import { HOUR_MS } from '../utils/tokyoTime';

// Stops and stations rarely move, and a large feed's stops are a large download.
const LAYER_QUERY_OPTIONS = { staleTime: HOUR_MS, meta: { persist: true } };

/** The items of the layers that are switched on, by kind and with a cluster index for each kind. */
export function useMapLayers() {
  const { api } = useDependencies();
  const enabledLayers = useSettingsStore((state) => state.mapLayers);
  const poisQuery = usePois();
  const stopsQuery = useQuery({
    ...LAYER_QUERY_OPTIONS,
    queryKey: ['stops'],
    queryFn: () => listStops(api),
  });
  const stationsQuery = useQuery({
    ...LAYER_QUERY_OPTIONS,
    queryKey: ['mobilityStations'],
    queryFn: () => listMobilityStations(api),
  });

  const pois = poisQuery.data;
  const stops = stopsQuery.data?.items;
  const mobilityStations = stationsQuery.data;
  const allGroups = useMemo(
    () =>
      groupMapItems({ pois, stops, mobilityStations }).map((group) => ({
        ...group,
        clusterIndex: createClusterIndex(group),
      })),
    [pois, stops, mobilityStations],
  );
  const groups = useMemo(
    () => allGroups.filter(({ kind }) => enabledLayers[layerByItemKind[kind]]),
    [allGroups, enabledLayers],
  );

  const queries = [poisQuery, stopsQuery, stationsQuery];
  const failedQueries = queries.filter((query) => query.isLoadingError);
  return {
    groups,
    attribution: stopsQuery.data?.attribution,
    isLoading: queries.some((query) => query.isPending),
    /** The error of a layer that has no cached data either. */
    error: failedQueries[0]?.error,
    savedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    retry: () => failedQueries.forEach((query) => query.refetch()),
  };
}
