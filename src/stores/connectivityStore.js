import { createStore } from 'zustand';

/** The app is offline from a lost network or a failed request until the server next answers. */
export function createConnectivityStore() {
  return createStore((set) => ({
    isOffline: false,
    setOffline: (isOffline) => set({ isOffline }),
  }));
}
