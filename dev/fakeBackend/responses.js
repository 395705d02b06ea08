/** @typedef {{ status: number, body?: object }} FakeResponse */

/** @returns {FakeResponse} */
export function createResponse(body, status = 200) {
  return { status, body };
}

/** @returns {FakeResponse} */
export function createEmptyResponse() {
  return { status: 204 };
}

/**
 * @param {import('../../src/services/schema').components['schemas']['ErrorCode']} code
 * @param {{ field?: string, retryAt?: string }} [details]
 * @returns {FakeResponse}
 */
export function createErrorResponse(status, code, details) {
  return { status, body: { code, reason: `refused with ${code}`, ...details } };
}
