import * as z from 'zod/mini';

import { getLastValidDate } from './offer';
import { isOpenOnDate, listOpeningPeriods } from './openingHours';
import { isPastItem } from './purchasedItems';
import { getTokyoDate, getTokyoTimeOfDay, HOUR_MS, listCalendarDates } from './tokyoTime';

/** @typedef {import('./offer').Offer} Offer */

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 5;
export const MAX_DAYS_IN_ADVANCE = 30;
const LATE_PASS_START_TIME = '16:00';

export function listStartDates(nowMs) {
  return listCalendarDates(getTokyoDate(nowMs), MAX_DAYS_IN_ADVANCE + 1);
}

/** @param {Offer} offer */
export function isSoldForDate(offer, date, nowMs) {
  return !offer.poi || (isOpenOnDate(offer.poi, date) && !isAfterClosing(offer, date, nowMs));
}

/**
 * The schema reads the clock when it validates, so a date that has passed since it was chosen is
 * refused. Its messages are translation keys.
 *
 * @param {Offer} offer
 * @param {() => number} getNowMs
 */
export function createCheckoutSchema(offer, getNowMs) {
  return z.object({
    startDate: z.string().check(
      z.refine((date) => date >= getTokyoDate(getNowMs()), 'checkout.datePassed'),
      z.refine((date) => date <= listStartDates(getNowMs()).pop(), 'checkout.dateTooFar'),
      z.refine((date) => !isAfterClosing(offer, date, getNowMs()), 'checkout.closedForToday'),
      z.refine((date) => isSoldForDate(offer, date, getNowMs()), 'errors.venue_closed'),
    ),
    quantity: z.int().check(z.minimum(MIN_QUANTITY), z.maximum(MAX_QUANTITY)),
  });
}

/** Returns today, unless the venue is closed for the rest of it. */
export function getDefaultStartDate(offer, nowMs) {
  const today = getTokyoDate(nowMs);
  if (isSoldForDate(offer, today, nowMs)) return today;
  return findNextSoldDate(offer, nowMs) ?? today;
}

/**
 * Suggests a later date when `startDate` is today and little of today is left.
 *
 * @param {Offer} offer
 * @returns {{ suggestedDate: string, closingTime?: string } | null}
 */
export function getLateStartAdvice(offer, startDate, nowMs) {
  if (startDate !== getTokyoDate(nowMs)) return null;
  const closingTime = getClosingTime(offer, startDate);
  const isLate =
    offer.kind === 'pass'
      ? getTokyoTimeOfDay(nowMs) >= LATE_PASS_START_TIME
      : closingTime !== undefined && isClosedWithinHour(closingTime, nowMs);
  const suggestedDate = findNextSoldDate(offer, nowMs);
  return isLate && suggestedDate ? { suggestedDate, closingTime } : null;
}

/**
 * Finds a held pass that shares a date and a mode with the one being bought.
 *
 * @param {import('./purchasedItems').PurchasedItem[]} items
 * @param {Offer} offer
 */
export function findOverlappingPass(items, offer, startDate) {
  if (offer.kind !== 'pass') return undefined;
  const lastDate = getLastValidDate(offer, startDate);
  return items
    .filter((item) => item.kind === 'pass' && !isPastItem(item))
    .filter((pass) => pass.firstDate <= lastDate && pass.lastDate >= startDate)
    .find((pass) => pass.modes.some((mode) => offer.product.modes.includes(mode)));
}

function getClosingTime({ poi }, date) {
  return poi && listOpeningPeriods(poi, date).pop()?.closes;
}

/** Returns true if `date` is today and the venue's last opening period has ended. */
function isAfterClosing(offer, date, nowMs) {
  if (date !== getTokyoDate(nowMs)) return false;
  const closingTime = getClosingTime(offer, date);
  return closingTime !== undefined && getTokyoTimeOfDay(nowMs) >= closingTime;
}

function isClosedWithinHour(closingTime, nowMs) {
  const laterMs = nowMs + HOUR_MS;
  return getTokyoDate(laterMs) > getTokyoDate(nowMs) || getTokyoTimeOfDay(laterMs) >= closingTime;
}

function findNextSoldDate(offer, nowMs) {
  return listStartDates(nowMs)
    .slice(1)
    .find((date) => isSoldForDate(offer, date, nowMs));
}
