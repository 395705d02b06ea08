import { createCheckoutStore } from './checkoutStore';
import { createClockStore } from './clockStore';
import { createConnectivityStore } from './connectivityStore';
import { createPlaceStore } from './placeStore';
import { createPlanStore } from './planStore';
import { createReminderStore } from './reminderStore';
import { createSavedTripStore } from './savedTripStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createTicketStore } from './ticketStore';

/** @param {import('../context/DependenciesContext').Dependencies} dependencies */
export function createStores({ storage, secureStorage, deviceLanguage }) {
  return {
    checkout: createCheckoutStore(storage),
    clock: createClockStore(storage),
    connectivity: createConnectivityStore(),
    place: createPlaceStore(storage),
    plan: createPlanStore(),
    reminder: createReminderStore(storage),
    savedTrip: createSavedTripStore(storage),
    session: createSessionStore(storage, secureStorage),
    settings: createSettingsStore(storage, deviceLanguage),
    ticket: createTicketStore(storage),
  };
}

/** Reads every persisted store. One that cannot be read keeps its initial state. */
export async function restoreStores(stores) {
  await Promise.allSettled(Object.values(stores).map((store) => store.persist?.rehydrate()));
  await stores.session.getState().restoreToken();
}
