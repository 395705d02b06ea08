import { createParser } from 'eventsource-parser';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StopList']>} */
export function listStops(api) {
  return api.sendRequest('get', '/stops');
}

/** @returns {Promise<Schemas['DepartureList']>} */
export function listDepartures(api, stopId) {
  return api.sendRequest('get', '/stops/{id}/departures', { params: { path: { id: stopId } } });
}

/**
 * Calls `onDepartures` for each pushed list, and settles when the stream ends. It bypasses the API
 * client, because a network that blocks streams must not mark the app offline.
 *
 * @param {{ fetch: typeof fetch, apiUrl: string }} dependencies
 * @param {string} stopId
 * @param {{ signal: AbortSignal, onDepartures: (departureList: Schemas['DepartureList']) => void }} options
 */
export async function streamDepartures({ fetch, apiUrl }, stopId, { signal, onDepartures }) {
  const url = `${apiUrl}/stops/${encodeURIComponent(stopId)}/departures/events`;
  const response = await fetch(
    new Request(url, { headers: { Accept: 'text/event-stream' }, signal }),
  );
  if (!response.ok) throw new Error(`the departure stream has status ${response.status}`);

  const parser = createParser({
    onEvent({ event, data }) {
      if (event === 'departures') onDepartures(JSON.parse(data));
    },
  });
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
