import { Caption } from '../../components/Caption';
import { useLocale } from '../../context/useLocale';
import { colors } from '../../styles/colors';

export function TimetableAttribution({ attribution, style }) {
  const { localize } = useLocale();
  return (
    <Caption color={colors.foregroundTertiary} style={style}>
      {localize(attribution)}
    </Caption>
  );
}
