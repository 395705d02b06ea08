import { ItineraryResults } from './results/ItineraryResults';
import { useSearchTimeLabel } from './useSearchTimeLabel';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';
import { useServerClock } from '../../hooks/useServerClock';
import { usePlanStore } from '../../hooks/useStores';
import { useUsableProductIds } from '../../hooks/useUsableProductIds';
import { joinParts } from '../../utils/joinParts';
import { HOUR_MS, isPhoneOnTokyoTime } from '../../utils/tokyoTime';

/** The itineraries for the journey in planStore. */
export function RouteResultsScreen() {
  const { t, localize } = useLocale();
  const { origin, destination, searchTime, isPassOnly, swapPlaces } = usePlanStore(
    (state) => state,
  );
  const usableProductIds = useUsableProductIds();
  const searchTimeLabel = useSearchTimeLabel(searchTime);
  const nowMs = useServerClock(HOUR_MS);

  const productIds = isPassOnly && usableProductIds.length > 0 ? usableProductIds : undefined;
  const search = { from: origin.id, to: destination.id, ...searchTime, productIds };

  return (
    <Screen>
      <ScreenHeader
        title={localize(destination.name)}
        subtitle={joinParts(
          t('routeResults.from', { name: localize(origin.name), context: origin.kind }),
          searchTimeLabel,
          !isPhoneOnTokyoTime(nowMs) && t('common.japanTime'),
          productIds && t('plan.passOnly'),
        )}
        action={<IconButton icon="swap-vertical" label={t('plan.swap')} onPress={swapPlaces} />}
      />
      <ItineraryResults
        key={JSON.stringify(search)}
        search={search}
        places={{ origin, destination }}
      />
    </Screen>
  );
}
