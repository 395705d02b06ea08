import { Caption } from '../../components/Caption';
import { useLocale } from '../../context/useLocale';
import { colors } from '../../styles/colors';

export function TimetableAttribution({ attribution }) {
  const { localize } = useLocale();
  return <Caption color={colors.foregroundTertiary}>{localize(attribution)}</Caption>;
}
