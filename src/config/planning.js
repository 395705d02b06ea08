export const PLACE_SEARCH_DEBOUNCE_MS = 150;
export const PLACE_SEARCH_CACHE_TIME_MS = 60_000;
/** The API's limit, in characters. */
export const MAX_PLACE_QUERY_LENGTH = 100;

/** Today and the 30 days on which a pass can start. */
export const PLANNING_DATE_COUNT = 31;

export const ITINERARY_REFRESH_INTERVAL_MS = 30_000;
export const REALTIME_MAX_AGE_MS = 180_000;
