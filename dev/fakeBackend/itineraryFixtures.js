import { encode } from '@mapbox/polyline';

import { products } from './catalogue';
import { places } from './places';
import { stops } from './stops';
import {
  getDurationMin,
  getExpectedArrivalMs,
  getExpectedDepartureMs,
  isTransitLeg,
} from '../../src/utils/leg';

/** @param {string} time `HH:MM` on 2027-05-01, or `YYYY-MM-DDTHH:MM`, in Japan */
export function createTimestamp(time) {
  return `${time.includes('T') ? '' : '2027-05-01T'}${time}:00+09:00`;
}

function createLeg(mode, [from, to], [depart, arrive], fields) {
  const createEndpoint = ({ name, lat, lng, platform }) => ({ name, lat, lng, platform });
  const getStopId = ({ id, kind }) => (kind === 'poi' ? undefined : id);
  return {
    id: isTransitLeg({ mode }) ? `${mode}-${depart}` : undefined,
    mode,
    fromStopId: getStopId(from),
    toStopId: getStopId(to),
    from: createEndpoint(from),
    to: createEndpoint(to),
    depart: createTimestamp(depart),
    arrive: createTimestamp(arrive),
    approximate: !isTransitLeg({ mode }),
    staysOnBoard: false,
    polyline: encode([from, to].map(({ lat, lng }) => [lat, lng])),
    intermediateStops: [],
    coveringProductIds: Object.values(products)
      .filter(({ modes }) => modes.includes(mode))
      .map(({ id }) => id),
    alertIds: [],
    ...fields,
  };
}

/** Izu-Kogen to Izukyu-Shimoda. */
export function createTrainLeg(depart, arrive, fields) {
  const endpoints = [{ ...places.izuKogen, platform: '1' }, stops.izukyuShimoda];
  return createLeg('train', endpoints, [depart, arrive], {
    line: { en: 'Izukyu', ja: '伊豆急' },
    headsign: stops.izukyuShimoda.name,
    fareJpy: 1310,
    ...fields,
  });
}

/** Shimoda's bus terminal to the aquarium's stop. */
export function createBusLeg(depart, arrive, fields) {
  const endpoints = [{ ...stops.shimodaBusTerminal, platform: '7' }, stops.aquarium];
  return createLeg('bus', endpoints, [depart, arrive], {
    line: { en: 'S20', ja: 'S20' },
    headsign: stops.aquarium.name,
    fareJpy: 200,
    ...fields,
  });
}

/** Izukyu-Shimoda to the bus terminal. */
export function createWalkLeg(depart, arrive, fields) {
  const endpoints = [stops.izukyuShimoda, stops.shimodaBusTerminal];
  return createLeg('walk', endpoints, [depart, arrive], { distanceMeters: 110, ...fields });
}

/** Izukyu-Shimoda to the aquarium. */
export function createShuttleLeg(depart, arrive) {
  const endpoints = [stops.izukyuShimoda, places.aquarium];
  return createLeg('shuttle', endpoints, [depart, arrive], { distanceMeters: 2200 });
}

export function createItinerary(...legs) {
  const times = {
    depart: new Date(getExpectedDepartureMs(legs[0])).toISOString(),
    arrive: new Date(getExpectedArrivalMs(legs.at(-1))).toISOString(),
  };
  const boardings = legs.filter(({ mode, staysOnBoard }) => mode !== 'walk' && !staysOnBoard);
  const fares = legs.filter(isTransitLeg).map(({ fareJpy }) => fareJpy);
  return {
    id: legs.map(({ mode, depart }) => `${mode}-${Date.parse(depart)}`).join('-'),
    ...times,
    durationMin: getDurationMin(times),
    transfers: Math.max(0, boardings.length - 1),
    fareJpy: fares.includes(undefined) ? undefined : fares.reduce((sum, fare) => sum + fare, 0),
    legs,
  };
}
