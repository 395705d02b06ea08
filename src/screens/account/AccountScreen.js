import { useState } from 'react';

import { LanguageSheet } from './LanguageSheet';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';
import { Caption } from '../../components/Caption';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { TabHeader } from '../../components/TabHeader';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/useLocale';
import { usePaymentProfile } from '../../hooks/usePaymentProfile';
import { useSession } from '../../hooks/useSession';
import { colors } from '../../styles/colors';
import { OfflineBanner } from '../shared/OfflineBanner';

export function AccountScreen({ navigation }) {
  const { t, language } = useLocale();
  const { appVersion } = useDependencies();
  const { user, isSignedIn } = useSession();
  const card = usePaymentProfile().data;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <TabHeader title={t('tabs.account')} />
      <ScreenContent>
        <OfflineBanner />
        <ProfileCard />
        {user && (
          <RowGroup>
            {isSignedIn && (
              <ListRow
                icon="card"
                title={t('paymentProfile.title')}
                value={card && `${card.cardBrand} ${card.last4}`}
                onPress={() => navigation.navigate('PaymentProfile')}
              />
            )}
            <ListRow
              icon="receipt"
              title={t('invoices.title')}
              onPress={() => navigation.navigate('Invoices')}
            />
          </RowGroup>
        )}
        <RowGroup>
          <ListRow
            icon="language"
            iconColor={colors.train}
            title={t('account.language')}
            value={t(`languages.${language}`)}
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            icon="chatbubble-ellipses"
            iconColor={colors.train}
            title={t('feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <ListRow
            icon="document-text"
            iconColor={colors.train}
            title={t('legal.title')}
            onPress={() => navigation.navigate('Legal')}
          />
        </RowGroup>
        {user && (
          <RowGroup>
            <ListRow
              icon="log-out"
              iconColor={colors.foregroundSecondary}
              title={t('signOut.action')}
              onPress={() => setOpenSheet('signOut')}
            />
            {isSignedIn && (
              <ListRow
                icon="trash"
                iconColor={colors.danger}
                title={t('deleteAccount.title')}
                titleColor={colors.danger}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </RowGroup>
        )}
        <Caption align="center">{`Kinme ${appVersion}`}</Caption>
      </ScreenContent>
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
