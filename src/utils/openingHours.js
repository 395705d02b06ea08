import {
  addCalendarDays,
  getTokyoDate,
  getTokyoTimeOfDay,
  getWeekday,
  listCalendarDates,
} from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * @typedef {{ state: 'noFixedHours' | 'openAllDay' | 'closed' }
 *   | { state: 'open', closes: string }
 *   | { state: 'opensLater', date: string, opens: string }} OpeningStatus
 */

const NEXT_OPENING_SEARCH_DAYS = 31;

/**
 * A place without fixed hours is open on every date but its closed dates.
 *
 * @param {Schemas['Poi']} poi
 * @param {Schemas['CalendarDate']} date
 */
export function isOpenOnDate(poi, date) {
  if (poi.weeklyHours.length === 0) return !poi.closedDates.includes(date);
  return listOpeningPeriods(poi, date).length > 0;
}

/** @returns {Schemas['OpeningPeriod'][]} The periods of that date, earliest first */
export function listOpeningPeriods(poi, date) {
  if (poi.closedDates.includes(date)) return [];
  const weekday = getWeekday(date);
  return poi.weeklyHours
    .filter((period) => period.weekday === weekday)
    .sort((first, second) => first.opens.localeCompare(second.opens));
}

/** @returns {OpeningStatus} */
export function getOpeningStatus(poi, nowMs) {
  const today = getTokyoDate(nowMs);
  if (poi.weeklyHours.length === 0) {
    return { state: isOpenOnDate(poi, today) ? 'noFixedHours' : 'closed' };
  }

  const timeOfDay = getTokyoTimeOfDay(nowMs);
  const period = listOpeningPeriods(poi, today).find(({ closes }) => timeOfDay < closes);
  if (!period) return getStatusAfterClosing(poi, today);
  if (timeOfDay < period.opens) return { state: 'opensLater', date: today, opens: period.opens };
  if (period.opens === '00:00' && period.closes === '24:00') return { state: 'openAllDay' };
  return { state: 'open', closes: period.closes };
}

function getStatusAfterClosing(poi, today) {
  const laterDates = listCalendarDates(addCalendarDays(today, 1), NEXT_OPENING_SEARCH_DAYS);
  const date = laterDates.find((laterDate) => isOpenOnDate(poi, laterDate));
  if (!date) return { state: 'closed' };
  return { state: 'opensLater', date, opens: listOpeningPeriods(poi, date)[0].opens };
}
