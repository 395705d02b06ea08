import { usePlanStore, useTicketStore } from './useStores';
import { useToday } from './useToday';
import { listUsableProductIds } from '../utils/passCoverage';
import { getTokyoInstant } from '../utils/tokyoTime';

/** Returns the products of the held passes that are valid on the date being planned. */
export function useUsableProductIds() {
  const passes = useTicketStore((state) => state.passes);
  const timeMs = usePlanStore((state) => state.searchTime.timeMs);
  const today = useToday();
  return listUsableProductIds(passes, timeMs ?? getTokyoInstant(today));
}
