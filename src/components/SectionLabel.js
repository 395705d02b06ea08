import { AppText } from './AppText';
import { colors } from '../styles/colors';

/** The uppercase heading above a group. Takes the props of AppText. */
export function SectionLabel(props) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="sectionLabel"
      color={colors.foregroundSecondary}
      {...props}
    />
  );
}
