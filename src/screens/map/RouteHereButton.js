import { useOpenPlan } from './useOpenPlan';
import { Button } from '../../components/Button';
import { useLocale } from '../../context/useLocale';

export function RouteHereButton({ place, variant = 'secondary' }) {
  const { t } = useLocale();
  const openPlan = useOpenPlan();
  return (
    <Button
      variant={variant}
      icon="navigate-outline"
      label={t('map.routeHere')}
      onPress={() => openPlan('destination', place)}
    />
  );
}
