import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';

/** The screen for a pass that ticketStore does not hold, such as one from another account's link. */
export function MissingItem() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenContent>
        <EmptyState
          icon="ticket"
          title={t('ticketDisplay.missingTitle')}
          message={t('ticketDisplay.missingMessage')}
          action={{
            label: t('common.close'),
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      </ScreenContent>
    </Screen>
  );
}
