import { createPersistedStore } from './createPersistedStore';

export function createSavedTripStore(storage) {
  return createPersistedStore({ storage, name: 'savedTrip', version: 1 }, () => ({}));
}
