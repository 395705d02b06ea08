/** Inlined at build time. app.config.js refuses a release build unless it is an https address. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

export const REQUEST_TIMEOUT_MS = 15_000;
export const OFFLINE_PROBE_INTERVAL_MS = 5_000;
export const CLOCK_SYNC_INTERVAL_MS = 5 * 60_000;
export const QUERY_STALE_TIME_MS = 30_000;
export const QUERY_CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60_000;
