import { Caption } from '../../components/Caption';
import { useLocale } from '../../context/useLocale';
import { colors } from '../../styles/colors';

export function TimetableAttribution({ attribution }) {
  const { t, localize } = useLocale();
  return (
    <Caption color={colors.foregroundTertiary}>
      {t('itinerary.attribution', { provider: localize(attribution) })}
    </Caption>
  );
}
