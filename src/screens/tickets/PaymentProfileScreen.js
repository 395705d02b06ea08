import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { CardForm } from './payment/CardForm';
import { CardOverview } from './payment/CardOverview';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';
import { useCardSetup } from '../../hooks/useCardSetup';
import { useSession } from '../../hooks/useSession';

export function PaymentProfileScreen({ navigation, route }) {
  const { t } = useLocale();
  const { isSignedIn } = useSession();
  const isForCheckout = route.params?.isForCheckout ?? false;
  const isFocused = useIsFocused();
  const cardSetup = useCardSetup();
  const { vaultSession, isSaved, closeForm, completeForm } = cardSetup;

  // The header's button, the back gesture and Android's back button close only the form.
  usePreventRemove(vaultSession !== undefined, closeForm);

  useEffect(() => {
    if (isSaved && isForCheckout && isFocused) navigation.goBack();
  }, [isSaved, isForCheckout, isFocused, navigation]);

  if (vaultSession) {
    return (
      <Screen>
        <ScreenHeader
          title={t('paymentProfile.formTitle')}
          subtitle={t('paymentProfile.formSubtitle')}
        />
        <CardForm vaultSession={vaultSession} onComplete={completeForm} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('paymentProfile.title')} />
      {isSignedIn ? (
        <CardOverview cardSetup={cardSetup} isForCheckout={isForCheckout} />
      ) : (
        <ScreenContent>
          <EmptyState
            icon="card"
            title={t('paymentProfile.signInTitle')}
            message={t('paymentProfile.signInMessage')}
            action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
          />
        </ScreenContent>
      )}
    </Screen>
  );
}
