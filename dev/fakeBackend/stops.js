import { createResponse } from './responses';

export const TIMETABLE_ATTRIBUTION = {
  en: 'Kinme sample timetable for Izu',
  ja: 'Kinme 伊豆サンプル時刻表',
};

export const stops = {
  izukyuShimoda: {
    id: 'izu:izukyu-shimoda',
    name: { en: 'Izukyu-Shimoda', ja: '伊豆急下田' },
    lat: 34.6795,
    lng: 138.9443,
    modes: ['train'],
  },
  shimodaBusTerminal: {
    id: 'izu:shimoda-station',
    name: { en: 'Shimoda Station', ja: '下田駅' },
    lat: 34.6788,
    lng: 138.9446,
    modes: ['bus'],
  },
  aquarium: {
    id: 'izu:aquarium',
    name: { en: 'Aquarium', ja: '海中水族館' },
    lat: 34.6662,
    lng: 138.9455,
    modes: ['bus'],
  },
};

export const stopsResource = {
  createState: () => ({ stops: structuredClone(Object.values(stops)) }),

  routes: {
    'GET /stops': ({ state }) =>
      createResponse({ items: state.stops, attribution: TIMETABLE_ATTRIBUTION }),
  },
};
