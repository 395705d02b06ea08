import { createPersistedStore } from './createPersistedStore';

/** @typedef {import('../services/schema').components['schemas']} Schemas */
/** @typedef {{ userId: string, ticketId: string, usedAt: string }} TicketUse */

const emptyPurchases = {
  /** @type {Schemas['Pass'][]} */
  passes: [],
  /** @type {Schemas['AttractionTicket'][]} */
  tickets: [],
  /** @type {Schemas['Invoice'][]} */
  invoices: [],
  /** The phone's clock at the last complete sync, like a query's `dataUpdatedAt`. */
  syncedAt: null,
};

/** What the user has bought. No failed request and no expiry empties it; only sign-out does. */
export function createTicketStore(storage) {
  return createPersistedStore({ storage, name: 'tickets', version: 1 }, (set, get) => ({
    ...emptyPurchases,
    /** @type {TicketUse[]} Kept through sign-out, for that user's next sign-in. */
    unsyncedUses: [],
    /** Counts local changes, so that a sync which began before one of them can be discarded. */
    revision: 0,

    /** Adds or replaces the items that a purchase or refund returned. */
    saveItems: ({ passes = [], tickets = [], invoices = [] }) =>
      set((state) => ({
        passes: upsertItems(state.passes, passes),
        tickets: upsertItems(state.tickets, keepLocalUses(tickets, state)),
        invoices: upsertItems(state.invoices, invoices),
        revision: state.revision + 1,
      })),

    /** Replaces everything with the server's lists. Returns false if they were outdated. */
    applySync({ passes, tickets, invoices }, revisionAtRequest) {
      if (revisionAtRequest !== get().revision) return false;
      set({ passes, tickets: keepLocalUses(tickets, get()), invoices, syncedAt: Date.now() });
      return true;
    },

    /** @param {TicketUse} use */
    addUnsyncedUse: (use) =>
      set((state) => {
        const unsyncedUses = [...state.unsyncedUses, use];
        return { unsyncedUses, tickets: keepLocalUses(state.tickets, { ...state, unsyncedUses }) };
      }),

    removeUnsyncedUse: (ticketId) =>
      set((state) => ({
        unsyncedUses: state.unsyncedUses.filter((use) => use.ticketId !== ticketId),
      })),

    clearPurchases: () => set((state) => ({ ...emptyPurchases, revision: state.revision + 1 })),
  }));
}

function upsertItems(items, updates) {
  const newItems = updates.filter((update) => !items.some(({ id }) => id === update.id));
  return [...newItems, ...items.map((item) => updates.find(({ id }) => id === item.id) ?? item)];
}

/** A ticket that this phone has used never returns to valid, whatever the server says. */
function keepLocalUses(incomingTickets, { tickets, unsyncedUses }) {
  return incomingTickets.map((ticket) => {
    const usedAt =
      tickets.find(({ id }) => id === ticket.id)?.usedAt ??
      unsyncedUses.find(({ ticketId }) => ticketId === ticket.id)?.usedAt;
    const isFinal = ticket.status === 'used' || ticket.status === 'refunded';
    return usedAt && !isFinal ? { ...ticket, status: 'used', usedAt } : ticket;
  });
}
