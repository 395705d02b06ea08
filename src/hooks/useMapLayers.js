import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePois } from './usePois';
import { useStops } from './useStops';
import { useSettingsStore } from './useStores';
import { useDependencies } from '../context/DependenciesContext';
import { listMobilityStations } from '../services/mobilityStationService';
import { createClusterIndex } from '../utils/mapClusters';
import { groupMapItems, layerByItemKind } from '../utils/mapItems';
import { HOUR_MS } from '../utils/tokyoTime';

/** The items of the layers that are switched on, by kind and with a cluster index for each kind. */
export function useMapLayers() {
  const { api } = useDependencies();
  const enabledLayers = useSettingsStore((state) => state.mapLayers);
  const poisQuery = usePois();
  const stopsQuery = useStops();
  const stationsQuery = useQuery({
    queryKey: ['mobilityStations'],
    queryFn: () => listMobilityStations(api),
    staleTime: HOUR_MS,
    meta: { persist: true },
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
