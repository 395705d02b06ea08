import { useState } from 'react';

import { TripView } from './detail/TripView';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';
import { useSavedTrip } from '../../hooks/useSavedTrips';

export function RouteDetailScreen({ route, navigation }) {
  const { savedTripId } = route.params;
  if (savedTripId === undefined) return <TripView trip={route.params} />;
  return <SavedTripView key={savedTripId} tripId={savedTripId} navigation={navigation} />;
}

function SavedTripView({ tripId, navigation }) {
  const { t } = useLocale();
  // The trip stays on screen after it is removed, so that a second tap saves it again.
  const [trip] = useState(useSavedTrip(tripId));
  if (trip) return <TripView trip={trip} />;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenContent>
        <EmptyState
          icon="bookmark"
          title={t('routeDetail.missing.title')}
          message={t('routeDetail.missing.message')}
          action={{
            label: t('routeDetail.missing.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Plan' }),
          }}
        />
      </ScreenContent>
    </Screen>
  );
}
