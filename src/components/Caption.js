import { AppText } from './AppText';
import { colors } from '../styles/colors';

/** Small secondary text. Takes the props of AppText. */
export function Caption(props) {
  return <AppText variant="caption" color={colors.foregroundSecondary} {...props} />;
}
