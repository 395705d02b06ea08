/** `scheduled` holds the phone's pending notifications, and `emitPress` taps one. */
export function createFakeNotifications() {
  const listeners = new Set();
  const notifications = {
    /** @type {import('../../src/stores/reminderStore').Reminder[]} */
    scheduled: [],
    requestPermission: jest.fn(async () => true),
    replaceScheduled: jest.fn(async (reminders) => {
      notifications.scheduled = reminders;
    }),
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPress: ({ url }) => listeners.forEach((listener) => listener(url)),
  };
  return notifications;
}
