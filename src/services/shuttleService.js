/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ShuttleService'] | null>} Null while the operator runs no shuttle */
export async function getShuttleService(api) {
  try {
    return await api.sendRequest('get', '/shuttle-service');
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}

/** @returns {Promise<Schemas['ShuttleBooking'][]>} */
export function listShuttleBookings(api) {
  return api.listAllPages('/shuttles');
}

/**
 * @param {Schemas['ShuttleRequest']} request
 * @returns {Promise<Schemas['ShuttleBooking']>}
 */
export function createShuttleBooking(api, request, idempotencyKey) {
  return api.sendRequest('post', '/shuttles', {
    params: { header: { 'Idempotency-Key': idempotencyKey } },
    body: request,
  });
}

/** @returns {Promise<Schemas['ShuttleBooking']>} */
export function cancelShuttleBooking(api, bookingId) {
  return api.sendRequest('delete', '/shuttles/{id}', { params: { path: { id: bookingId } } });
}
