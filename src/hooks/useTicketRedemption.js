import { sendUnsyncedUses } from './useTicketSync';
import { useDependencies } from '../context/DependenciesContext';

/** Returns a function that marks attraction tickets as used at once, and tells the server later. */
export function useTicketRedemption() {
  const { api, haptics, stores } = useDependencies();

  return function redeemTickets(tickets) {
    const usedAt = new Date(stores.clock.getState().getNowMs()).toISOString();
    for (const { id, userId } of tickets) {
      stores.ticket.getState().addUnsyncedUse({ userId, ticketId: id, usedAt });
    }
    haptics.notifySuccess();
    sendUnsyncedUses(api, stores);
  };
}
