import { groupBy } from './groupBy';
import { getPassStatus } from './passStatus';
import { getTicketStatus } from './ticketStatus';
import { getTokyoDate } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * A pass or an attraction ticket, in the one shape that the screens draw.
 *
 * @typedef {object} PurchasedItem
 * @property {'pass' | 'ticket'} kind
 * @property {'upcoming' | 'active' | 'expired' | 'refunded' | 'used'} status
 * @property {string} id
 * @property {string} orderId
 * @property {string} userId
 * @property {Schemas['LocalizedText']} name
 * @property {Schemas['CalendarDate']} firstDate
 * @property {Schemas['CalendarDate']} lastDate
 * @property {number} priceJpy
 * @property {string} holderName
 * @property {string} qrPayload
 * @property {Schemas['AreaId']} [area] Of a pass
 * @property {Schemas['TransitMode'][]} [modes] Of a pass
 * @property {string} [poiId] Of a ticket
 * @property {string} [usedAt] Of a used ticket
 */

/** @typedef {PurchasedItem & { count: number }} ItemGroup The first of `count` like items */

/**
 * Returns the items sorted by id, so that a pass keeps its number in its order across syncs.
 *
 * @param {{ passes: Schemas['Pass'][], tickets: Schemas['AttractionTicket'][] }} purchases
 * @returns {PurchasedItem[]}
 */
export function listPurchasedItems({ passes, tickets }, nowMs) {
  return [
    ...passes.map((pass) => convertPass(pass, nowMs)),
    ...tickets.map((ticket) => convertTicket(ticket, nowMs)),
  ].sort((first, second) => compareStrings(first.id, second.id));
}

function convertPass({ productName, ...pass }, nowMs) {
  return {
    ...pass,
    kind: 'pass',
    status: getPassStatus(pass, nowMs),
    name: productName,
    firstDate: pass.validFrom,
    lastDate: getTokyoDate(pass.validUntil),
  };
}

function convertTicket({ poiName, ...ticket }, nowMs) {
  const status = getTicketStatus(ticket, nowMs);
  const validStatus = getTokyoDate(nowMs) < ticket.visitDate ? 'upcoming' : 'active';
  return {
    ...ticket,
    kind: 'ticket',
    status: status === 'valid' ? validStatus : status,
    name: poiName,
    firstDate: ticket.visitDate,
    lastDate: ticket.visitDate,
  };
}

/** @param {PurchasedItem} item */
export function isPastItem({ status }) {
  return status !== 'active' && status !== 'upcoming';
}

/**
 * Merges an order's items of one status into a group. Past groups are newest first, and the others
 * soonest first.
 *
 * @param {PurchasedItem[]} items
 * @returns {{ active: ItemGroup[], upcoming: ItemGroup[], past: ItemGroup[] }}
 */
export function groupItems(items) {
  const groups = groupBy(items, ({ orderId, status }) => `${orderId}:${status}`)
    .map((group) => ({ ...group.items[0], count: group.items.length }))
    .sort((first, second) => compareStrings(first.firstDate, second.firstDate));
  return {
    active: groups.filter(({ status }) => status === 'active'),
    upcoming: groups.filter(({ status }) => status === 'upcoming'),
    past: groups.filter(isPastItem).reverse(),
  };
}

function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}
