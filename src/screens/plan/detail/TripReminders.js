import { StyleSheet } from 'react-native';

import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { useLocale } from '../../../context/useLocale';
import { useSavedTripActions } from '../../../hooks/useSavedTrips';
import { spacing } from '../../../styles/spacing';
import { formatTime } from '../../../utils/tokyoTime';
import {
  createTripReminder,
  REMINDER_LEAD_TIME_MIN,
  TRIP_REMINDER_KINDS,
} from '../../../utils/tripReminders';
import { ReminderRow } from '../../shared/ReminderRow';

/** Turning a reminder on also saves the trip, which its notification opens. */
export function TripReminders({ trip }) {
  const locale = useLocale();
  const { t } = locale;
  const { saveTrip } = useSavedTripActions();
  const rows = TRIP_REMINDER_KINDS.map((kind) => ({
    kind,
    reminder: createTripReminder(trip, kind, locale),
  })).filter(({ reminder }) => reminder !== null);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionLabel style={styles.heading}>{t('reminders.title')}</SectionLabel>
      <RowGroup>
        {rows.map(({ kind, reminder }) => (
          <ReminderRow
            key={kind}
            title={t(`reminders.${kind}.label`)}
            subtitle={t('reminders.leadTime', {
              time: formatTime(reminder.fireAtMs),
              minutes: REMINDER_LEAD_TIME_MIN[kind],
            })}
            reminder={reminder}
            onEnable={() => saveTrip(trip)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.small },
});
