import { formatTime, MINUTE_MS, toEpochMs } from './tokyoTime';
import { AUTO_COMPLETION_DELAY_MS, PICKUP_REMINDER_LEAD_MIN } from '../config/shuttleLimits';

/** @typedef {import('../services/schema').components['schemas']['ShuttleBooking']} ShuttleBooking */

/**
 * Returns the status by the clock, so that a cached booking also completes while offline.
 *
 * @param {ShuttleBooking} booking
 * @returns {ShuttleBooking['status']}
 */
export function getBookingStatus(booking, nowMs) {
  const isOverdue =
    booking.status === 'confirmed' &&
    nowMs >= toEpochMs(booking.pickupWindowEnd) + AUTO_COMPLETION_DELAY_MS;
  return isOverdue ? 'completed' : booking.status;
}

/** A held booking is pending or confirmed. */
export function isBookingHeld(booking, nowMs) {
  return ['pending', 'confirmed'].includes(getBookingStatus(booking, nowMs));
}

export function canCancelBooking(booking, nowMs) {
  return isBookingHeld(booking, nowMs) && booking.pickedUpAt === undefined;
}

/** Returns the start of the promised window, or the requested time without one. */
export function getPickupTime(booking) {
  return booking.pickupWindowStart ?? booking.requestedTime;
}

/** Formats the promised window as `11:05 – 11:15`, or the requested time without one. */
export function formatPickupWindow(booking) {
  return [getPickupTime(booking), booking.pickupWindowEnd]
    .filter(Boolean)
    .map(formatTime)
    .join(' – ');
}

/** Returns the held bookings, soonest first, and the others in their given order. */
export function partitionBookings(bookings, nowMs) {
  const held = bookings.filter((booking) => isBookingHeld(booking, nowMs));
  held.sort((first, second) => toEpochMs(getPickupTime(first)) - toEpochMs(getPickupTime(second)));
  return { held, past: bookings.filter((booking) => !held.includes(booking)) };
}

export function getPickupReminderTime(booking) {
  return toEpochMs(getPickupTime(booking)) - PICKUP_REMINDER_LEAD_MIN * MINUTE_MS;
}

/** @param {ShuttleBooking['pickup']} point */
export function getPointName({ label, labelJa }) {
  return { en: label, ja: labelJa ?? label };
}

/** Converts a booking's point back into a place for the form. */
export function toSelectedPlace(point) {
  const { lat, lng } = point;
  return { id: `${lat},${lng}`, kind: 'map_point', name: getPointName(point), lat, lng };
}
