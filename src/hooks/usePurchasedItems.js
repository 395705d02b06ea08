import { useMemo } from 'react';

import { useServerClock } from './useServerClock';
import { useTicketStore } from './useStores';
import { listPurchasedItems } from '../utils/purchasedItems';
import { HOUR_MS } from '../utils/tokyoTime';

/** Returns the passes and tickets on this phone. Their statuses change at midnight in Japan. */
export function usePurchasedItems() {
  const passes = useTicketStore((state) => state.passes);
  const tickets = useTicketStore((state) => state.tickets);
  const nowMs = useServerClock(HOUR_MS);
  return useMemo(() => listPurchasedItems({ passes, tickets }, nowMs), [passes, tickets, nowMs]);
}
