import { getItineraryState } from './itineraryRealtime';
import { formatTime, MINUTE_MS, toEpochMs } from './tokyoTime';
import { arrivesAfterLastReturn } from './trip';

/** @typedef {'departure' | 'lastReturn'} TripReminderKind */

/** @type {Record<TripReminderKind, number>} */
export const REMINDER_LEAD_TIME_MIN = { departure: 10, lastReturn: 30 };
export const TRIP_REMINDER_KINDS = Object.keys(REMINDER_LEAD_TIME_MIN);

export function getTripReminderId(trip, kind) {
  return `trip:${trip.itinerary.id}:${kind}`;
}

/**
 * @param {import('./trip').Trip} trip
 * @param {TripReminderKind} kind
 * @param {Pick<ReturnType<typeof import('../context/useLocale').useLocale>, 't' | 'localize'>} locale
 * @returns {import('../stores/reminderStore').Reminder | null} null if that itinerary cannot be taken
 */
export function createTripReminder(trip, kind, { t, localize }) {
  const itinerary = kind === 'departure' ? trip.itinerary : trip.lastReturnItinerary;
  if (!itinerary) return null;
  if ([trip.itinerary, itinerary].map(getItineraryState).includes('cancelled')) return null;
  if (kind === 'lastReturn' && arrivesAfterLastReturn(trip)) return null;

  return {
    id: getTripReminderId(trip, kind),
    fireAtMs: toEpochMs(itinerary.depart) - REMINDER_LEAD_TIME_MIN[kind] * MINUTE_MS,
    title: t(`reminders.${kind}.title`),
    body: t(`reminders.${kind}.body`, {
      time: formatTime(itinerary.depart),
      destination: localize(trip.destination.name),
    }),
    url: `kinme://trips/${encodeURIComponent(trip.itinerary.id)}`,
  };
}
