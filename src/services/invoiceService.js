/** @returns {Promise<import('./schema').components['schemas']['Invoice'][]>} */
export function listInvoices(api) {
  return api.listAllPages('/invoices');
}

/** Built from the API's own address, so that the bearer token is sent nowhere else. */
export function getInvoicePdfUrl(api, invoiceId) {
  return `${api.baseUrl}/invoices/${invoiceId}/pdf`;
}
