import { useMutation, useQueryClient } from '@tanstack/react-query';

import { saveUserItems, TICKET_SYNC_QUERY_KEY } from './useTicketSync';
import { useUserQueryKey } from './useUserQuery';
import { useDependencies } from '../context/DependenciesContext';
import { refundPass } from '../services/passService';
import { refundTicket } from '../services/ticketService';

/** The mutation that refunds one PurchasedItem. A repeat returns the same refund. */
export function useRefund() {
  const { api, haptics, stores } = useDependencies();
  const queryClient = useQueryClient();
  const syncQueryKey = useUserQueryKey(TICKET_SYNC_QUERY_KEY);

  return useMutation({
    async mutationFn({ kind, id, userId }) {
      const refundItem = kind === 'pass' ? refundPass : refundTicket;
      const { pass, ticket, creditNote } = await refundItem(api, id);
      await saveUserItems(stores, userId, {
        passes: pass && [pass],
        tickets: ticket && [ticket],
        invoices: creditNote && [creditNote],
      });
    },
    onSuccess() {
      haptics.notifySuccess();
    },
    onError() {
      // The refund may have succeeded although its response was lost.
      queryClient.invalidateQueries({ queryKey: syncQueryKey });
    },
  });
}
