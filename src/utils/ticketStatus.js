import { getTokyoDate } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * Returns the status at `nowMs`. A ticket is `valid` from its sale until its visit date ends.
 *
 * @param {Schemas['AttractionTicket']} ticket
 * @param {number} nowMs
 * @returns {Schemas['TicketStatus']}
 */
export function getTicketStatus(ticket, nowMs) {
  if (ticket.status !== 'valid') return ticket.status;
  return getTokyoDate(nowMs) > ticket.visitDate ? 'expired' : 'valid';
}
