import { ButtonRow } from './ButtonRow';
import { DepartureList } from './departures/DepartureList';
import { FavouriteButton } from './FavouriteButton';
import { useOpenPlan } from './useOpenPlan';
import { Button } from '../../components/Button';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useLocale } from '../../context/useLocale';
import { useDepartures } from '../../hooks/useDepartures';
import { useDepartureStream } from '../../hooks/useDepartureStream';
import { joinParts } from '../../utils/joinParts';
import { convertStopToPlace } from '../../utils/placeConversion';

const JUST_NOW_MAX_AGE_SEC = 10;

export function StopDeparturesScreen({ route }) {
  const { stopId } = route.params;
  const { t, localize, getSignName } = useLocale();
  const openPlan = useOpenPlan();
  const { query, departures, isLive, ageSec, nowMs } = useDepartures(stopId);
  useDepartureStream(stopId);
  const place = query.data && convertStopToPlace(query.data.stop);

  const ageKey = ageSec < JUST_NOW_MAX_AGE_SEC ? 'departures.updatedNow' : 'departures.updatedAgo';
  const freshness = isLive ? t(ageKey, { ageSec }) : t('departures.notLive');

  return (
    <Screen>
      <ScreenHeader
        title={place ? localize(place.name) : t('departures.title')}
        subtitle={place && joinParts(getSignName(place.name), freshness)}
        action={place && <FavouriteButton place={place} />}
      />
      <ScreenContent refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
        <QueryContent
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonRows rowCount={8} />
            </Skeleton>
          }
        >
          {() => (
            <DepartureList query={query} departures={departures} isLive={isLive} nowMs={nowMs} />
          )}
        </QueryContent>
      </ScreenContent>
      {place && (
        <ScreenFooter>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="radio-button-on"
              label={t('departures.fromHere')}
              onPress={() => openPlan('origin', place)}
            />
            <Button
              variant="secondary"
              icon="location"
              label={t('departures.toHere')}
              onPress={() => openPlan('destination', place)}
            />
          </ButtonRow>
        </ScreenFooter>
      )}
    </Screen>
  );
}
