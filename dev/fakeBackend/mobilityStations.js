import { createResponse } from './responses';

export const mobilityStations = {
  bike: {
    id: '00000000-0000-4000-8000-000000000401',
    operator: 'bike_a',
    operatorName: { en: 'Izu Cycle', ja: '伊豆サイクル' },
    name: { en: 'Shuzenji West Exit', ja: '修善寺駅西口' },
    lat: 34.9793,
    lng: 138.9503,
    websiteUrl: 'https://bike.example/stations/shuzenji',
  },
  car: {
    id: '00000000-0000-4000-8000-000000000402',
    operator: 'car_a',
    operatorName: { en: 'Izu Rent-a-Car', ja: '伊豆レンタカー' },
    name: { en: 'Atami Branch', ja: '熱海店' },
    lat: 35.1031,
    lng: 139.0782,
    websiteUrl: 'https://car.example/branches/atami',
  },
};

export const mobilityStationsResource = {
  createState: () => ({ mobilityStations: structuredClone(Object.values(mobilityStations)) }),

  routes: {
    'GET /mobility-stations': ({ state }) => createResponse({ items: state.mobilityStations }),
  },
};
