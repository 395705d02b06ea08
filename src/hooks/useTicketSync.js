import { useUserQuery } from './useUserQuery';
import { useDependencies } from '../context/DependenciesContext';
import { listInvoices } from '../services/invoiceService';
import { listPasses } from '../services/passService';
import { listTickets, recordTicketUse } from '../services/ticketService';

export const TICKET_SYNC_QUERY_KEY = ['ticketSync'];

const FINAL_REFUSAL_CODES = ['ticket_not_valid', 'not_found'];

/** Refreshes ticketStore from the server. Screens read the store, and this query's status. */
export function useTicketSync() {
  const { api, stores } = useDependencies();
  return useUserQuery({
    queryKey: TICKET_SYNC_QUERY_KEY,
    queryFn: () => syncTickets(api, stores),
    // A ticket may have been used offline, however recent the last sync is.
    refetchOnReconnect: 'always',
  });
}

/** Resolves to false if the user signed out in the meantime. */
async function syncTickets(api, stores) {
  const getUserId = () => stores.session.getState().user?.id;
  const userId = getUserId();
  await sendUnsyncedUses(api, stores);
  const { revision, applySync } = stores.ticket.getState();
  const [passes, tickets, invoices] = await Promise.all([
    listPasses(api),
    listTickets(api),
    listInvoices(api),
  ]);
  if (getUserId() !== userId) return false;
  // Lists that predate a purchase or a refund are discarded and requested again.
  const isApplied = applySync({ passes, tickets, invoices }, revision);
  return isApplied || syncTickets(api, stores);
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

/** Stores what a purchase or refund returned, unless its user has signed out since the request. */
export async function saveUserItems(stores, userId, items) {
  if (stores.session.getState().user?.id !== userId) return;
  try {
    await stores.ticket.getState().saveItems(items);
  } catch (error) {
    // The items are in memory, and the next sync writes them again.
    console.warn('ticket storage failed:', error);
  }
}
