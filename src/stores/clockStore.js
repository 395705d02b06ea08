import { createPersistedStore } from './createPersistedStore';

/** The phone's clock, corrected by the last sync with the server. */
export function createClockStore(storage) {
  return createPersistedStore({ storage, name: 'clock', version: 1 }, (set, get) => ({
    offsetMs: 0,
    lastSyncServerMs: 0,

    recordSync: (serverMs) => set({ offsetMs: serverMs - Date.now(), lastSyncServerMs: serverMs }),

    /** Never earlier than the last sync, so setting the phone's clock back revives no pass. */
    getNowMs: () => Math.max(Date.now() + get().offsetMs, get().lastSyncServerMs),
  }));
}
