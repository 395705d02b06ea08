import { shallow } from 'zustand/shallow';

import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {number} fireAtMs By the server's clock
 * @property {string} title
 * @property {string} body
 * @property {string} url The kinme:// link that a tap on the notification opens
 */

/** The reminders that the visitor has turned on. useReminderSync schedules their notifications. */
export function createReminderStore(storage) {
  return createPersistedStore({ storage, name: 'reminders', version: 1 }, (set, get) => ({
    /** @type {Record<string, Reminder>} */
    reminders: {},

    /** @param {Reminder} reminder Replaces any reminder with the same id */
    setReminder(reminder) {
      const { reminders } = get();
      if (shallow(reminders[reminder.id], reminder)) return;
      set({ reminders: { ...reminders, [reminder.id]: reminder } });
    },

    /** Does nothing for an unknown `id`. */
    removeReminder(id) {
      const { [id]: removedReminder, ...reminders } = get().reminders;
      if (removedReminder) set({ reminders });
    },
  }));
}
