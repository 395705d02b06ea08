import { useServerClock } from './useServerClock';
import { getTokyoDate, HOUR_MS } from '../utils/tokyoTime';

/** Returns the date in Japan, without rendering the caller every minute. */
export function useToday() {
  return getTokyoDate(useServerClock(HOUR_MS));
}
