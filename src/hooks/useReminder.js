import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useReminderStore } from './useStores';
import { useDependencies } from '../context/DependenciesContext';

/**
 * Turns one reminder on and off. While it is on, the store follows changes to `reminder`.
 *
 * @param {import('../stores/reminderStore').Reminder} reminder
 * @param {() => void} [onEnable] Called once the permission is granted
 */
export function useReminder(reminder, onEnable) {
  const { i18n, notifications, stores } = useDependencies();
  const { setReminder, updateReminder, removeReminder } = stores.reminder.getState();
  const storedReminder = useReminderStore((state) => state.reminders[reminder.id]);

  const permissionRequest = useMutation({
    mutationFn: () => notifications.requestPermission(i18n.t('reminders.title')),
    onSuccess(isGranted) {
      if (!isGranted) return;
      onEnable?.();
      setReminder(reminder);
    },
  });

  useEffect(() => {
    updateReminder(reminder, stores.clock.getState().getNowMs());
  }, [reminder, updateReminder, stores]);

  return {
    isEnabled: storedReminder !== undefined,
    isDenied: permissionRequest.data === false || permissionRequest.isError,
    setEnabled: (isEnabled) =>
      isEnabled ? permissionRequest.mutate() : removeReminder(reminder.id),
  };
}
