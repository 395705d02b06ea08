import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useItemText } from './useItemText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../context/useLocale';
import { usePurchasedItems } from '../../hooks/usePurchasedItems';
import { colors } from '../../styles/colors';
import { joinLabelParts } from '../../utils/joinParts';

/** Opens the active pass in one tap, or renders nothing without one. */
export function ActivePassCard({ style }) {
  const { t, localize } = useLocale();
  const { formatLastDay } = useItemText();
  const navigation = useNavigation();
  const pass = usePurchasedItems().find(
    ({ kind, status }) => kind === 'pass' && status === 'active',
  );
  if (!pass) return null;

  const name = localize(pass.name);
  const validity = t('ticketList.validUntil', { day: formatLastDay(pass) });
  return (
    <Card
      isAccented
      aria-label={joinLabelParts(t('ticketList.show.pass'), name, validity)}
      onPress={() => navigation.navigate('TicketDisplay', { itemId: pass.id })}
      style={[styles.card, style]}
    >
      <ListRow
        icon="qr-code"
        title={name}
        subtitle={validity}
        trailing={
          <AppText variant="label" color={colors.accent}>
            {t('ticketList.showShort')}
          </AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
