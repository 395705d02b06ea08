import { ReadableStream } from 'node:stream/web';

import { alerts } from './alerts';
import { createErrorResponse, createResponse } from './responses';
import { stops, TIMETABLE_ATTRIBUTION } from './stops';

const headsignByLine = {
  S05: { en: 'Shirahama', ja: '白浜海岸' },
  S20: { en: 'Aquarium', ja: '海中水族館' },
  S30: { en: 'Cape Irozaki', ja: '石廊崎' },
  W40: { en: 'Dogashima', ja: '堂ヶ島' },
};

/** @returns {import('../../src/utils/departures').Departure} */
export function createDeparture(line, scheduled, fields) {
  return {
    stopId: stops.shimodaBusTerminal.id,
    tripId: `izu:${line}-${scheduled}`,
    mode: 'bus',
    line: { en: line, ja: line },
    headsign: headsignByLine[line],
    scheduled,
    approximate: false,
    cancelled: false,
    lastOfDay: false,
    alertIds: [],
    ...fields,
  };
}

/** Every stop has the same departures. */
function createDepartureList(state, stopId) {
  return {
    stop: state.stops.find(({ id }) => id === stopId),
    items: state.departures,
    lastDepartureTime: state.departures.findLast(({ lastOfDay }) => lastOfDay)?.scheduled,
    alertIds: [],
    attribution: TIMETABLE_ATTRIBUTION,
  };
}

export const departuresResource = {
  createState: () => ({
    departures: [
      createDeparture('S20', '2027-05-01T09:45:00+09:00', {
        realtime: '2027-05-01T09:45:00+09:00',
        platform: '7',
      }),
      createDeparture('W40', '2027-05-01T09:50:00+09:00', {
        realtime: '2027-05-01T09:56:00+09:00',
      }),
      createDeparture('S30', '2027-05-01T10:00:00+09:00', {
        cancelled: true,
        alertIds: [alerts.feed.id],
      }),
      createDeparture('S05', '2027-05-01T10:10:00+09:00', { boardingNote: 'phone_agency' }),
      createDeparture('S30', '2027-05-01T17:30:00+09:00', {
        lastOfDay: true,
        alertIds: [alerts.feed.id],
      }),
      createDeparture('W40', '2027-05-02T06:25:00+09:00'),
    ],
    /** @type {Set<{ pushDepartures: () => void, close: () => void }>} The open event streams */
    departureStreams: new Set(),
  }),

  routes: {
    'GET /stops/{id}/departures': ({ state, pathParams }) => {
      const departureList = createDepartureList(state, pathParams.id);
      return departureList.stop
        ? createResponse(departureList)
        : createErrorResponse(404, 'not_found');
    },

    'GET /stops/{id}/departures/events': ({ state, pathParams, signal }) => {
      if (!createDepartureList(state, pathParams.id).stop)
        return createErrorResponse(404, 'not_found');
      const body = new ReadableStream({
        start: (controller) => openStream(state, pathParams.id, controller, signal),
      });
      return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
    },
  },
};

function openStream(state, stopId, controller, signal) {
  const stream = {
    pushDepartures() {
      const data = JSON.stringify(createDepartureList(state, stopId));
      controller.enqueue(Buffer.from(`event: departures\ndata: ${data}\n\n`));
    },
    close() {
      if (state.departureStreams.delete(stream)) controller.close();
    },
  };
  state.departureStreams.add(stream);
  signal.addEventListener('abort', stream.close);
  stream.pushDepartures();
}
