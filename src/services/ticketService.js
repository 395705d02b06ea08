/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AttractionTicket'][]>} */
export function listTickets(api) {
  return api.listAllPages('/tickets');
}

/** @returns {Promise<Schemas['AttractionTicket']>} */
export function recordTicketUse(api, ticketId, usedAt) {
  return api.sendRequest('post', '/tickets/{id}/use', {
    params: { path: { id: ticketId }, query: { usedAt } },
  });
}

/** @returns {Promise<Schemas['TicketRefund']>} */
export function refundTicket(api, ticketId) {
  return api.sendRequest('post', '/tickets/{id}/refund', { params: { path: { id: ticketId } } });
}
