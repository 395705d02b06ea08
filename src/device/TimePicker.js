import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Chip } from '../components/Chip';
import { colors } from '../styles/colors';
import { joinLabelParts } from '../utils/joinParts';
import {
  formatTimeOfDay,
  getTokyoInstant,
  getTokyoTimeOfDay,
  TOKYO_TIME_ZONE,
} from '../utils/tokyoTime';

// The native pickers need an instant. Only its time of day is read back.
const REFERENCE_DATE = '2027-01-01';

/**
 * The platform's 24-hour picker for a time of day in Japan time.
 *
 * @param {{ label: string, timeOfDay: string, onChange: (timeOfDay: string) => void }} props Times are `HH:MM`
 */
export function TimePicker({ label, timeOfDay, onChange }) {
  const pickerProps = {
    mode: 'time',
    value: new Date(getTokyoInstant(REFERENCE_DATE, timeOfDay)),
    timeZoneName: TOKYO_TIME_ZONE,
    onValueChange: (_event, date) => onChange(getTokyoTimeOfDay(date.getTime())),
  };

  if (Platform.OS === 'android') {
    return (
      <Chip
        icon="time-outline"
        label={formatTimeOfDay(timeOfDay)}
        aria-label={joinLabelParts(label, timeOfDay)}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale="en-GB"
      themeVariant="dark"
      accentColor={colors.accent}
    />
  );
}
