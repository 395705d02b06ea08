import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { SectionLabel } from '../../components/SectionLabel';
import { useLocale } from '../../context/useLocale';
import { usePurchasedItems } from '../../hooks/usePurchasedItems';
import { colors } from '../../styles/colors';
import { groupItems } from '../../utils/purchasedItems';

export function RecoveryScreen({ navigation, onRestart }) {
  const { t, localize, formatDate } = useLocale();
  const { active, upcoming } = groupItems(usePurchasedItems());
  const itemGroups = [...active, ...upcoming];

  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="construct"
          color={colors.warning}
          title={t('recovery.title')}
          message={t('recovery.message')}
          action={{ label: t('recovery.restart'), icon: 'refresh', onPress: onRestart }}
        />
        {itemGroups.length > 0 && (
          <>
            <SectionLabel>{t('recovery.items')}</SectionLabel>
            <RowGroup isAccented>
              {itemGroups.map(({ id, name, count, firstDate }) => (
                <ListRow
                  key={id}
                  icon="qr-code"
                  title={localize(name)}
                  subtitle={formatDate(firstDate, 'withWeekday')}
                  value={`× ${count}`}
                  onPress={() => navigation.navigate('TicketDisplay', { itemId: id })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
