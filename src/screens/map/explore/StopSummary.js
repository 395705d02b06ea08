import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { SummaryHeader } from './SummaryHeader';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { useLocale } from '../../../context/useLocale';
import { useDepartures } from '../../../hooks/useDepartures';
import { colors } from '../../../styles/colors';
import { joinParts } from '../../../utils/joinParts';
import { ButtonRow } from '../ButtonRow';
import { DepartureRows } from '../departures/DepartureRows';
import { RouteHereButton } from '../RouteHereButton';

const TALL_WINDOW_HEIGHT = 700;

export function StopSummary({ item, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <>
      <SummaryHeader item={item} onClose={onClose} />
      <NextDepartures stopId={item.id} />
      <ButtonRow>
        <RouteHereButton place={item} />
        <Button
          label={t('departures.title')}
          onPress={() => navigation.navigate('StopDepartures', { stopId: item.id })}
        />
      </ButtonRow>
    </>
  );
}

function NextDepartures({ stopId }) {
  const { t, localize } = useLocale();
  const { query, departures, isLive, nowMs } = useDepartures(stopId);
  const rowCount = useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? 3 : 2;

  if (query.isLoadingError)
    return <ErrorNotice error={query.error} onPress={() => query.refetch()} />;
  if (query.isPending) {
    return (
      <Skeleton>
        <SkeletonRows rowCount={rowCount} />
      </Skeleton>
    );
  }
  if (departures.length === 0) {
    return <Notice title={t(isLive ? 'departures.empty.title' : 'departures.expired.title')} />;
  }

  return (
    <View>
      <DepartureRows departures={departures.slice(0, rowCount)} nowMs={nowMs} isSummary />
      <Caption color={colors.foregroundTertiary} numberOfLines={1}>
        {joinParts(!isLive && t('departures.notLive'), localize(query.data.attribution))}
      </Caption>
    </View>
  );
}
