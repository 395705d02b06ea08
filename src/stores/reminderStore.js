import { createPersistedStore } from './createPersistedStore';

export function createReminderStore(storage) {
  return createPersistedStore({ storage, name: 'reminder', version: 1 }, () => ({}));
}
