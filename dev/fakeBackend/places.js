import { pois } from './pois';
import { createResponse } from './responses';
import { stops, TIMETABLE_ATTRIBUTION } from './stops';

function createPlace(kind, { id, name, lat, lng }, fields) {
  return { id, kind, name, lat, lng, ...fields };
}

export const places = {
  izuKogen: createPlace('station', {
    id: 'izu:izu-kogen',
    name: { en: 'Izu-Kogen', ja: '伊豆高原' },
    lat: 34.8773,
    lng: 139.1082,
  }),
  shuzenji: createPlace('station', {
    id: 'izu:shuzenji',
    name: { en: 'Shuzenji', ja: '修善寺' },
    lat: 34.9793,
    lng: 138.9506,
  }),
  izukyuShimoda: createPlace('station', stops.izukyuShimoda),
  shimodaBusTerminal: createPlace('bus_stop', stops.shimodaBusTerminal),
  aquarium: createPlace('poi', pois.ticket, { poiCategory: 'aquarium', poiKind: 'ticket' }),
};

const readingByPlaceId = { [places.shuzenji.id]: 'しゅぜんじ' };

function matchesQuery({ id, name }, query) {
  return [name.en, name.ja, readingByPlaceId[id]].some((text) =>
    text?.toLowerCase().includes(query.toLowerCase()),
  );
}

export const placesResource = {
  routes: {
    'GET /places': ({ query: { query } }) =>
      createResponse({
        items: Object.values(places).filter((place) => matchesQuery(place, query)),
        attribution: TIMETABLE_ATTRIBUTION,
      }),
  },
};
