import { toast } from '@backpackapp-io/react-native-toast';
import { useEffect, useRef } from 'react';

import { useReminderStore } from './useStores';
import { useTripReminderUpdates } from './useTripReminderUpdates';
import { useDependencies } from '../context/DependenciesContext';

/** Mirrors reminderStore to the phone's local notifications, and opens a tapped one's link. */
export function useReminderSync() {
  const { i18n, notifications, openUrl, stores } = useDependencies();
  const reminders = useReminderStore((state) => state.reminders);
  const lastSyncRef = useRef(Promise.resolve());
  useTripReminderUpdates();

  useEffect(() => {
    // Overlapping syncs could schedule a reminder again after its removal.
    lastSyncRef.current = lastSyncRef.current
      .then(() => syncReminders(notifications, stores))
      .catch(() => toast(i18n.t('reminders.failed'), { id: 'reminderSyncFailed' }));
  }, [reminders, i18n, notifications, stores]);

  useEffect(() => notifications.subscribeToPresses(openUrl), [notifications, openUrl]);
}

function syncReminders(notifications, stores) {
  const { getNowMs, offsetMs } = stores.clock.getState();
  const { reminders, removeReminder } = stores.reminder.getState();
  const pendingReminders = [];
  for (const reminder of Object.values(reminders)) {
    if (reminder.fireAtMs <= getNowMs()) removeReminder(reminder.id);
    else pendingReminders.push({ ...reminder, fireAtMs: reminder.fireAtMs - offsetMs });
  }
  return notifications.replaceScheduled(pendingReminders);
}
