import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNEL_ID = 'reminders';

// Without a handler, a notification that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Local notifications only: the app registers with no push service. */
export const notifications = {
  /** @param {string} channelName The category that Android's notification settings show */
  async requestPermission(channelName) {
    // Android 13 shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** @param {import('../stores/reminderStore').Reminder[]} reminders `fireAtMs` is by the phone's clock */
  async replaceScheduled(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(reminders.map(scheduleNotification));
  },

  /** Reports the url of each tapped notification, including one that launched the app. */
  subscribeToPresses(listener) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data.url);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

function scheduleNotification({ id, fireAtMs, title, body, url }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}
