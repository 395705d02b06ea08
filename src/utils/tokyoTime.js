import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

/** @typedef {number | string} Instant Milliseconds since the epoch, or an RFC 3339 timestamp. */
/** @typedef {import('../services/schema').components['schemas']['CalendarDate']} CalendarDate */

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TOKYO_TIME_ZONE = 'Asia/Tokyo';
// Japan has no daylight-saving time. A fixed offset also needs no Intl call, which is slow in Hermes.
const TOKYO_OFFSET = '+09:00';
const TOKYO_OFFSET_MS = getTimezoneOffset(TOKYO_OFFSET);

/** @param {Instant} instant */
export function toEpochMs(instant) {
  return typeof instant === 'number' ? instant : parseISO(instant).getTime();
}

// formatInTimeZone passes through the phone's own zone, and is an hour out when Japan's wall-clock
// time falls into that zone's daylight-saving gap. UTC has no gaps.
function toTokyoIsoString(instant) {
  return new Date(toEpochMs(instant) + TOKYO_OFFSET_MS).toISOString();
}

/**
 * @param {Instant} instant
 * @returns {CalendarDate}
 */
export function getTokyoDate(instant) {
  return toTokyoIsoString(instant).slice(0, 10);
}

/**
 * @param {Instant} instant
 * @returns {string} `HH:MM`, which sorts in time order
 */
export function getTokyoTimeOfDay(instant) {
  return toTokyoIsoString(instant).slice(11, 16);
}

/**
 * @param {CalendarDate} date
 * @param {string} [timeOfDay] `HH:MM`, up to 24:00
 * @returns {number} Milliseconds since the epoch
 */
export function getTokyoInstant(date, timeOfDay = '00:00') {
  // The time is added afterwards, because fromZonedTime reads 24:00 as 00:00 of the same date.
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  const midnightMs = fromZonedTime(`${date}T00:00:00`, TOKYO_OFFSET).getTime();
  return midnightMs + hours * HOUR_MS + minutes * MINUTE_MS;
}

/** @param {CalendarDate} date */
export function addCalendarDays(date, dayCount) {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Returns the number of days from `startDate` to `endDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns `dateCount` consecutive dates, beginning with `firstDate`. */
export function listCalendarDates(firstDate, dateCount) {
  return Array.from({ length: dateCount }, (_, index) => addCalendarDays(firstDate, index));
}

/** Returns the day of the week, where 0 is Sunday. */
export function getWeekday(date) {
  return parseISO(date).getDay();
}

/** Formats Japan time as timetables print it: `9:05`. */
export function formatTime(instant) {
  return formatTimeOfDay(getTokyoTimeOfDay(instant));
}

/** Formats `09:05` as `9:05`. */
export function formatTimeOfDay(timeOfDay) {
  return timeOfDay.replace(/^0/, '');
}

/** Formats Japan time as a clock shows it: `09:05:30`. */
export function formatClockTime(instant) {
  return toTokyoIsoString(instant).slice(11, 19);
}

/** Returns false when times need the "Japan time" label. */
export function isPhoneOnTokyoTime(instant) {
  return new Date(toEpochMs(instant)).getTimezoneOffset() * MINUTE_MS === -TOKYO_OFFSET_MS;
}
