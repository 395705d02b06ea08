import { useConnectivityStore } from './useStores';

export function useConnectivity() {
  return { isOffline: useConnectivityStore((state) => state.isOffline) };
}
