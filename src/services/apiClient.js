import createClient from 'openapi-fetch';

import { REQUEST_TIMEOUT_MS } from '../config/api';
import { ApiError } from '../utils/apiError';

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {typeof fetch} options.fetch
 * @param {() => string | null} options.getToken
 * @param {(rejectedToken: string) => void} options.onUnauthorized
 * @param {(isReachable: boolean) => void} options.onReachabilityChange
 */
export function createApiClient({
  baseUrl,
  fetch,
  getToken,
  onUnauthorized,
  onReachabilityChange,
}) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({
    baseUrl,
    fetch,
    querySerializer: { array: { style: 'form', explode: false } },
  });

  async function sendWithTimeout(method, path, { signal, ...options }) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
      return await client.request(method, path, { ...options, signal: controller.signal });
    } catch (error) {
      // expo/fetch does not name an abort AbortError, so the signals tell the causes apart.
      if (signal?.aborted) throw error;
      if (controller.signal.aborted) {
        throw new ApiError({ code: 'timeout', reason: `no response in ${REQUEST_TIMEOUT_MS} ms` });
      }
      // A body that is not JSON, such as a Wi-Fi sign-in page, ends here too.
      throw reportUnreachable(error.message);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  function reportUnreachable(reason) {
    onReachabilityChange(false);
    return new ApiError({ code: 'offline', reason });
  }

  /**
   * Sends one operation and returns its body, or throws an ApiError.
   *
   * @param {'get' | 'post' | 'put' | 'patch' | 'delete'} method
   * @param {keyof import('./schema').paths} path
   * @param {{ params?: object, body?: object, signal?: AbortSignal }} [options]
   */
  async function sendRequest(method, path, options = {}) {
    const token = getToken();
    const headers = createAuthorizationHeaders(token);
    const { data, error, response } = await sendWithTimeout(method, path, { ...options, headers });

    const isFromServer = response.ok || typeof error?.code === 'string';
    if (!isFromServer) throw reportUnreachable(`status ${response.status} without an error code`);
    onReachabilityChange(true);
    if (response.ok) return data;
    if (error.code === 'unauthorized' && token) onUnauthorized(token);
    throw new ApiError(error, response.status);
  }

  /** Follows `nextCursor` and returns the items of every page. */
  async function listAllPages(path) {
    const items = [];
    let cursor;
    do {
      const page = await sendRequest('get', path, { params: { query: { cursor } } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  return { baseUrl, sendRequest, listAllPages };
}

/** @param {string | null} token */
export function createAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
