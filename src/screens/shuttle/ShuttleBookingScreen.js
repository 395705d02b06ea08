import { ShuttleForm } from './ShuttleForm';
import { ShuttleSkeleton } from './ShuttleSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';
import { useShuttleService } from '../../hooks/useShuttleService';
import { colors } from '../../styles/colors';
import { formatTimeOfDay } from '../../utils/tokyoTime';

export function ShuttleBookingScreen({ navigation, route }) {
  const { t } = useLocale();
  const serviceQuery = useShuttleService();
  const service = serviceQuery.data;
  const subtitle =
    service &&
    t('shuttle.serviceHours', {
      opens: formatTimeOfDay(service.hours.opens),
      closes: formatTimeOfDay(service.hours.closes),
    });

  return (
    <Screen>
      <ScreenHeader title={t('shuttle.title')} subtitle={subtitle} />
      {service ? (
        <ShuttleForm service={service} {...route.params} />
      ) : (
        <ScreenContent>
          <QueryContent query={serviceQuery} skeleton={<ShuttleSkeleton />}>
            {() => (
              <EmptyState
                icon="car"
                color={colors.shuttle}
                title={t('shuttle.unavailableTitle')}
                message={t('shuttle.unavailableMessage')}
                action={{
                  label: t('shuttle.planInstead'),
                  onPress: () => navigation.popTo('Tabs', { screen: 'Plan' }),
                }}
              />
            )}
          </QueryContent>
        </ScreenContent>
      )}
    </Screen>
  );
}
