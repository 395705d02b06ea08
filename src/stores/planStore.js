import { createStore } from 'zustand';

import { DEPART_NOW } from '../utils/itineraryResults';

/** The journey being entered on the Plan tab. */
export function createPlanStore() {
  return createStore((set) => ({
    /** @type {import('./placeStore').SelectedPlace | null} */
    origin: null,
    /** @type {import('./placeStore').SelectedPlace | null} */
    destination: null,
    /** @type {import('../utils/itineraryResults').SearchTime} */
    searchTime: DEPART_NOW,
    isPassOnly: false,

    /** @param {'origin' | 'destination'} field */
    setPlace: (field, place) => set({ [field]: place }),
    swapPlaces: () =>
      set(({ origin, destination }) => ({ origin: destination, destination: origin })),
    setSearchTime: (searchTime) => set({ searchTime }),
    setPassOnly: (isPassOnly) => set({ isPassOnly }),
  }));
}
