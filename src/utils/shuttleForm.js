import * as z from 'zod/mini';

import { isInsideZone } from './shuttleZone';
import {
  DAY_MS,
  getTokyoDate,
  getTokyoInstant,
  getTokyoTimeOfDay,
  listCalendarDates,
  MINUTE_MS,
  toEpochMs,
} from './tokyoTime';
import { MAX_ADVANCE_DAY_COUNT, MAX_PASSENGER_COUNT } from '../config/shuttleLimits';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * @typedef {object} ShuttleFormValues
 * @property {import('../stores/placeStore').SelectedPlace | null} pickup
 * @property {import('../stores/placeStore').SelectedPlace | null} dropoff
 * @property {number} passengers
 * @property {PickupSchedule} schedule
 */
/** @typedef {{ isNow: boolean, date: string, timeOfDay: string }} PickupSchedule */

const TIME_STEP_MS = 15 * MINUTE_MS;

/**
 * Returns the form's rules. Each message is a translation key.
 *
 * @param {Schemas['ShuttleService']} service
 */
export function createShuttleFormSchema({ zone, hours }, nowMs) {
  const createPlaceSchema = (field) =>
    z.any().check(
      z.refine((place) => place !== null, `shuttle.${field}Required`),
      z.refine(
        (place) => place === null || isInsideZone(place, zone),
        `errors.${field}_outside_zone`,
      ),
    );
  const createTimeRule = (isValid, message) =>
    z.refine((schedule) => isValid(getRequestedMs(schedule, nowMs)), message);

  return z
    .object({
      pickup: createPlaceSchema('pickup'),
      dropoff: createPlaceSchema('dropoff'),
      passengers: z.int().check(z.gte(1), z.lte(MAX_PASSENGER_COUNT)),
      schedule: z.any().check(
        createTimeRule((requestedMs) => requestedMs >= nowMs, 'shuttle.timeInPast'),
        createTimeRule(
          (requestedMs) => requestedMs <= nowMs + MAX_ADVANCE_DAY_COUNT * DAY_MS,
          'shuttle.timeTooFarAhead',
        ),
        createTimeRule(
          (requestedMs) => isWithinServiceHours(requestedMs, hours),
          'errors.outside_service_hours',
        ),
      ),
    })
    .check(z.refine(hasDistinctPlaces, { path: ['dropoff'], error: 'shuttle.samePlace' }));
}

function hasDistinctPlaces({ pickup, dropoff }) {
  return !pickup || pickup.lat !== dropoff?.lat || pickup.lng !== dropoff.lng;
}

function getRequestedMs({ isNow, date, timeOfDay }, nowMs) {
  return isNow ? nowMs : getTokyoInstant(date, timeOfDay);
}

function isWithinServiceHours(instant, { opens, closes }) {
  const timeOfDay = getTokyoTimeOfDay(instant);
  return timeOfDay >= opens && timeOfDay <= closes;
}

/**
 * Returns the schedule that a new form starts with: `requestedTime` while it is in the future,
 * otherwise "now" during service hours. Without it, the later time offered is the next one served.
 *
 * @param {Schemas['ServiceHours']} hours
 * @param {number} nowMs
 * @param {string} [requestedTime]
 * @returns {PickupSchedule}
 */
export function createInitialSchedule(hours, nowMs, requestedTime) {
  const isRequested =
    requestedTime !== undefined && toEpochMs(requestedTime) >= nowMs + 2 * MINUTE_MS;
  const laterTime = isRequested ? requestedTime : findNextServedTime(hours, nowMs);
  return {
    isNow: !isRequested && isWithinServiceHours(nowMs, hours),
    date: getTokyoDate(laterTime),
    timeOfDay: getTokyoTimeOfDay(laterTime),
  };
}

function findNextServedTime(hours, nowMs) {
  const nextStepMs = (Math.ceil(nowMs / TIME_STEP_MS) + 1) * TIME_STEP_MS;
  if (isWithinServiceHours(nextStepMs, hours)) return nextStepMs;
  const openingMs = getTokyoInstant(getTokyoDate(nowMs), hours.opens);
  return openingMs > nowMs ? openingMs : openingMs + DAY_MS;
}

/** Returns the dates that still have a time that can be booked. */
export function listBookableDates({ opens, closes }, nowMs) {
  const latestMs = nowMs + MAX_ADVANCE_DAY_COUNT * DAY_MS;
  return listCalendarDates(getTokyoDate(nowMs), MAX_ADVANCE_DAY_COUNT + 1).filter(
    (date) => getTokyoInstant(date, closes) >= nowMs && getTokyoInstant(date, opens) <= latestMs,
  );
}

/**
 * @param {ShuttleFormValues} values
 * @param {Schemas['Language']} language
 * @returns {Schemas['ShuttleRequest']}
 */
export function toShuttleRequest({ pickup, dropoff, passengers, schedule }, language) {
  const toPoint = ({ lat, lng, name }) => ({ lat, lng, label: name[language], labelJa: name.ja });
  const requestedTime = schedule.isNow
    ? undefined
    : new Date(getTokyoInstant(schedule.date, schedule.timeOfDay)).toISOString();
  return { pickup: toPoint(pickup), dropoff: toPoint(dropoff), passengers, requestedTime };
}
