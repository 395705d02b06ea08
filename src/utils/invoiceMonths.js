import { groupBy } from './groupBy';
import { getTokyoDate, toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']['Invoice']} Invoice */

/**
 * @typedef {object} InvoiceMonth
 * @property {string} firstDate
 * @property {Invoice[]} invoices Newest first
 * @property {number} totalJpy Net of refunds, like `passesJpy` and `ticketsJpy`
 * @property {number} passesJpy
 * @property {number} ticketsJpy
 */

/**
 * Groups invoices by their month in Japan time, newest first.
 *
 * @param {Invoice[]} invoices
 * @returns {InvoiceMonth[]}
 */
export function groupInvoicesByMonth(invoices) {
  const sortedInvoices = [...invoices].sort(
    (first, second) => toEpochMs(second.issuedAt) - toEpochMs(first.issuedAt),
  );
  const getMonth = (invoice) => getTokyoDate(invoice.issuedAt).slice(0, 7);

  return groupBy(sortedInvoices, getMonth).map(({ key: month, items }) => {
    const passesJpy = sumLines(items, 'pass');
    const ticketsJpy = sumLines(items, 'ticket');
    return {
      firstDate: `${month}-01`,
      invoices: items,
      totalJpy: passesJpy + ticketsJpy,
      passesJpy,
      ticketsJpy,
    };
  });
}

function sumLines(invoices, itemKind) {
  return invoices
    .flatMap((invoice) => invoice.lines)
    .filter((line) => line.itemKind === itemKind)
    .reduce((sumJpy, line) => sumJpy + line.amountJpy, 0);
}
