import { StyleSheet } from 'react-native';

import { ItemList } from './list/ItemList';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import { useLocale } from '../../context/useLocale';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { ShuttleBookingList } from '../shuttle/ShuttleBookingList';

const SEGMENTS = ['passes', 'shuttles', 'past'];

/** The selected segment is the route's `segment` parameter, so that another screen can choose it. */
export function TicketsScreen({ navigation, route }) {
  const { t } = useLocale();
  const segment = route.params?.segment ?? 'passes';

  return (
    <Screen>
      <TabHeader
        title={t('tabs.tickets')}
        action={
          <IconButton
            icon="add"
            color={colors.accent}
            label={t('ticketList.buyPass')}
            onPress={() => navigation.navigate('PassCatalogue')}
          />
        }
      />
      <Segments
        options={SEGMENTS.map((value) => ({ value, label: t(`ticketList.segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'shuttles' ? (
        <ShuttleBookingList />
      ) : (
        <ItemList key={segment} segment={segment} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.screen },
});
