export const DEPARTURE_REFRESH_INTERVAL_MS = 30_000;
/** A list that has missed three refreshes is no longer shown as live. */
export const LIVE_DEPARTURES_MAX_AGE_MS = 3 * DEPARTURE_REFRESH_INTERVAL_MS;
export const STREAM_MIN_RETRY_DELAY_MS = 2_000;
export const STREAM_MAX_RETRY_DELAY_MS = 60_000;
/** Android's storage holds 6 MB, which the passes need more than old departures do. */
export const MAX_CACHED_STOP_COUNT = 30;
