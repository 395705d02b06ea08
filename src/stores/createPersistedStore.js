import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * Creates a store that is kept under the key `kinme.<name>`. Its `set` returns the promise of the
 * write. A change to the stored shape needs a higher `version` and a `migrate` function.
 *
 * @param {Omit<import('zustand/middleware').PersistOptions, 'storage'> & { storage: object }} options
 * @param {import('zustand').StateCreator} createState
 */
export function createPersistedStore({ storage, name, ...options }, createState) {
  return createStore(
    persist(createState, {
      name: `kinme.${name}`,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      ...options,
    }),
  );
}
