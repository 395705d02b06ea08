import { colors } from '../../src/styles/colors';
import { radii, sizes, spacing } from '../../src/styles/spacing';
import { latinFontByWeight } from '../../src/styles/typography';

const inputStyle = {
  height: sizes.touchTarget,
  padding: `0 ${spacing.medium}px`,
  border: 'none',
  borderRadius: radii.tile,
  background: colors.surfaceControl,
  color: colors.foreground,
  colorScheme: 'dark',
  font: `17px ${latinFontByWeight[600]}`,
};

export function TimePicker({ label, timeOfDay, onChange }) {
  return (
    <input
      type="time"
      aria-label={label}
      value={timeOfDay}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={inputStyle}
    />
  );
}
