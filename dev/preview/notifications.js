/** The preview keeps reminders in its store, and shows no notification. */
export const notifications = {
  requestPermission: async () => true,
  replaceScheduled: async () => {},
  subscribeToPresses: () => () => {},
};
