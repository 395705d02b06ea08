import { Notice } from '../../components/Notice';
import { useLocale } from '../../context/useLocale';

/**
 * Warns that a trip has no way back on its date, or renders nothing.
 *
 * @param {{ trip: import('../../utils/trip').Trip }} props
 */
export function NoReturnNotice({ trip: { noReturnReason } }) {
  const { t } = useLocale();
  if (!noReturnReason) return null;

  return (
    <Notice
      tone="warning"
      icon="moon"
      title={t(`lastReturn.none.${noReturnReason}.title`)}
      message={t(`lastReturn.none.${noReturnReason}.message`)}
    />
  );
}
