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

/** The window height from which each row fits, with the buttons still in view. */
const MIN_WINDOW_HEIGHT_BY_ROW = [0, 660, 780];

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
  const { height } = useWindowDimensions();
  const rowCount = MIN_WINDOW_HEIGHT_BY_ROW.filter((minHeight) => height >= minHeight).length;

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
      <Caption color={colors.foregroundTertiary} maxFontSizeMultiplier={1.3}>
        {joinParts(!isLive && t('departures.notLive'), localize(query.data.attribution))}
      </Caption>
    </View>
  );
}
