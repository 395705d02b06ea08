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

// A notification's time must still be in the future when the phone schedules it.
const MIN_SCHEDULING_DELAY_MS = 5_000;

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

    /**
     * Replaces a reminder that is turned on, and ignores any other. A pending reminder whose time
     * moves to before `nowMs`, as when a delay ends, fires at once.
     */
    updateReminder(reminder, nowMs) {
      const { reminders, setReminder } = get();
      const storedReminder = reminders[reminder.id];
      if (!storedReminder) return;
      const earliestMs = Math.min(storedReminder.fireAtMs, nowMs + MIN_SCHEDULING_DELAY_MS);
      setReminder({ ...reminder, fireAtMs: Math.max(reminder.fireAtMs, earliestMs) });
    },

    /** Does nothing for an unknown `id`. */
    removeReminder(id) {
      const { [id]: removedReminder, ...reminders } = get().reminders;
      if (removedReminder) set({ reminders });
    },
  }));
}
