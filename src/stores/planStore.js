import { createStore } from 'zustand';

/** The journey being entered on the Plan tab. */
export function createPlanStore() {
  return createStore((set) => ({
    /** @type {import('./placeStore').SelectedPlace | null} */
    origin: null,
    /** @type {import('./placeStore').SelectedPlace | null} */
    destination: null,

    /** @param {'origin' | 'destination'} field */
    setPlace: (field, place) => set({ [field]: place }),
  }));
}
