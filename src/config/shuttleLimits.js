export const MAX_PASSENGER_COUNT = 6;
export const MAX_ADVANCE_DAY_COUNT = 7;
export const PENDING_BOOKING_POLL_INTERVAL_MS = 2_000;
export const CONFIRMED_BOOKING_POLL_INTERVAL_MS = 30_000;
/** The server completes a confirmed booking this long after its pickup window. */
export const AUTO_COMPLETION_DELAY_MS = 60 * 60_000;
export const PICKUP_REMINDER_LEAD_MIN = 10;
