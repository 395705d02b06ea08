import { createPersistedStore } from './createPersistedStore';

export function createCheckoutStore(storage) {
  return createPersistedStore({ storage, name: 'checkout', version: 1 }, () => ({}));
}
