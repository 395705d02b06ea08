import { useStore } from 'zustand';

import { useDependencies } from '../context/DependenciesContext';

function createStoreHook(storeName) {
  return function useStoreSelector(selector) {
    return useStore(useDependencies().stores[storeName], selector);
  };
}

export const useCheckoutStore = createStoreHook('checkout');
export const useClockStore = createStoreHook('clock');
export const useConnectivityStore = createStoreHook('connectivity');
export const usePlaceStore = createStoreHook('place');
export const usePlanStore = createStoreHook('plan');
export const useReminderStore = createStoreHook('reminder');
export const useSavedTripStore = createStoreHook('savedTrip');
export const useSessionStore = createStoreHook('session');
export const useSettingsStore = createStoreHook('settings');
export const useTicketStore = createStoreHook('ticket');
