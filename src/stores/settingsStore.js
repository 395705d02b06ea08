import { createPersistedStore } from './createPersistedStore';

/** @param {string | null} deviceLanguage The phone's ISO 639 language code */
export function createSettingsStore(storage, deviceLanguage) {
  return createPersistedStore({ storage, name: 'settings', version: 1 }, (set) => ({
    /** @type {import('../services/schema').components['schemas']['Language']} */
    language: deviceLanguage === 'ja' ? 'ja' : 'en',
    mapLayers: { stops: true, pois: true, bikes: true, cars: true },

    setLanguage: (language) => set({ language }),
    toggleMapLayer: (layer) =>
      set(({ mapLayers }) => ({ mapLayers: { ...mapLayers, [layer]: !mapLayers[layer] } })),
  }));
}
