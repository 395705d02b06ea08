import {
  assertValidRequestBody,
  assertValidResponse,
  findOperation,
  requiresToken,
} from './contract';
import { resources } from './resources';
import { createErrorResponse } from './responses';

/**
 * @typedef {object} RouteContext
 * @property {object} state
 * @property {number} nowMs The server's clock
 * @property {import('../../src/services/schema').components['schemas']['User']} [user]
 * @property {string} [token]
 * @property {Record<string, string>} pathParams
 * @property {Record<string, string>} query
 * @property {Headers} headers
 * @property {object} [body]
 * @property {AbortSignal} signal
 */

/**
 * A Response is passed through unchecked, for streams and for answers that are not the API's.
 *
 * @typedef {import('./responses').FakeResponse | Response} RouteResult
 * @typedef {(context: RouteContext) => RouteResult | Promise<RouteResult>} RouteHandler
 */

/** Creates the API in memory. Its requests and responses are checked against the OpenAPI document. */
export function createFakeBackend() {
  const defaultHandlers = Object.assign({}, ...resources.map(({ routes }) => routes));
  const handlers = { ...defaultHandlers };
  const requests = [];

  const backend = {
    state: Object.assign({}, ...resources.map(({ createState }) => createState?.())),
    isReachable: true,
    /** The server's clock minus the phone's. */
    clockOffsetMs: 0,

    /** Returns the RouteContext of each request to `route`, oldest first. */
    listRequests: (route) => requests.filter((request) => request.route === route),

    /** Replaces a route's handler. The replacement also receives the default one. */
    overrideRoute(route, handler) {
      handlers[route] = (context) => handler(context, defaultHandlers[route]);
    },

    restoreRoute(route) {
      handlers[route] = defaultHandlers[route];
    },

    /** @param {Request} request */
    fetch: (request) =>
      new Promise((resolve, reject) => {
        if (!backend.isReachable) throw new TypeError('Network request failed');
        request.signal.addEventListener('abort', () =>
          reject(new Error('the request was aborted')),
        );
        handleRequest(request).then(resolve, reject);
      }),
  };

  async function handleRequest(request) {
    const url = new URL(request.url);
    const { route, operation, pathParams } = findOperation(request.method, url.pathname);
    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    const bodyText = await request.text();
    const context = {
      state: backend.state,
      nowMs: Date.now() + backend.clockOffsetMs,
      user: backend.state.users.find(({ id }) => id === backend.state.userIdByToken[token]),
      token,
      pathParams,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
      signal: request.signal,
    };
    // Keeping the request also keeps its abort signal connected to the caller's.
    requests.push({ route, request, ...context });

    const isRefused = requiresToken(operation) && !context.user;
    const result = isRefused
      ? createErrorResponse(401, 'unauthorized')
      : await handlers[route](context);
    if (result instanceof Response) return result;
    reportContractViolation(operation, context.body, result);
    return new Response(JSON.stringify(result.body), { status: result.status });
  }

  return backend;
}

/** A thrown error would reach the app as a network failure; a console error fails the test. */
function reportContractViolation(operation, requestBody, response) {
  try {
    assertValidRequestBody(operation, requestBody);
    assertValidResponse(operation, response);
  } catch (error) {
    console.error(error);
  }
}
