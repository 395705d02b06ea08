import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/useLocale';
import { useReminder } from '../../hooks/useReminder';
import { useServerClock } from '../../hooks/useServerClock';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';

/**
 * A row whose switch turns a reminder on and off. The switch is disabled once `fireAtMs` has passed.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('../../stores/reminderStore').Reminder} props.reminder
 * @param {() => void} [props.onEnable]
 */
export function ReminderRow({ title, subtitle, reminder, onEnable, ...rowProps }) {
  const { t } = useLocale();
  const { openSettings } = useDependencies();
  const { isEnabled, isDenied, setEnabled } = useReminder(reminder, onEnable);
  const hasPassed = reminder.fireAtMs <= useServerClock();
  const isOn = isEnabled && !hasPassed;

  return (
    <View>
      <ListRow
        icon="notifications"
        title={title}
        subtitle={hasPassed ? t('reminders.passed') : subtitle}
        trailing={
          <Switch
            accessible
            // Unlike View, React Native's Switch does not translate `aria-label`.
            accessibilityLabel={title}
            value={isOn}
            color={colors.foreground}
            thumbColor={isOn ? colors.foreground : colors.foregroundTertiary}
            trackColor={{ true: colors.accent, false: colors.outline }}
            disabled={hasPassed}
            onValueChange={setEnabled}
          />
        }
        {...rowProps}
      />
      {isDenied && (
        <Notice
          tone="danger"
          icon="notifications-off"
          title={t('reminders.denied')}
          message={t('reminders.allowInSettings')}
          onPress={() => openSettings()}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.medium },
});
