import { useUserQuery } from './useUserQuery';
import { useDependencies } from '../context/DependenciesContext';
import { listInvoices } from '../services/invoiceService';
import { listPasses } from '../services/passService';
import { listTickets, recordTicketUse } from '../services/ticketService';

const FINAL_REFUSAL_CODES = ['ticket_not_valid', 'not_found'];

/** Refreshes ticketStore from the server. Screens read the store, and this query's status. */
export function useTicketSync() {
  const { api, stores } = useDependencies();
  return useUserQuery({ queryKey: ['ticketSync'], queryFn: () => syncTickets(api, stores) });
}

async function syncTickets(api, stores) {
  await sendUnsyncedUses(api, stores);
  const { revision, applySync } = stores.ticket.getState();
  const [passes, tickets, invoices] = await Promise.all([
    listPasses(api),
    listTickets(api),
    listInvoices(api),
  ]);
  return applySync({ passes, tickets, invoices }, revision);
}

/** Sends the current user's offline ticket uses. One that fails stays queued for the next sync. */
export async function sendUnsyncedUses(api, stores) {
  const { unsyncedUses, removeUnsyncedUse } = stores.ticket.getState();
  const { user } = stores.session.getState();

  async function sendUse({ ticketId, usedAt }) {
    try {
      await recordTicketUse(api, ticketId, usedAt);
    } catch (error) {
      if (!FINAL_REFUSAL_CODES.includes(error.code)) return;
    }
    removeUnsyncedUse(ticketId);
  }

  await Promise.all(unsyncedUses.filter(({ userId }) => userId === user?.id).map(sendUse));
}
