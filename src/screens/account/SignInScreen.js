import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NameForm } from './NameForm';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';
import { useSession } from '../../hooks/useSession';
import { useClockStore, useSessionStore } from '../../hooks/useStores';
import { canEnterCode } from '../../utils/sentCode';
import { OfflineBanner } from '../shared/OfflineBanner';
import { CodeStep } from './signIn/CodeStep';
import { EmailStep } from './signIn/EmailStep';
import { StepHeading } from './signIn/StepHeading';

/** Sign-in and sign-up in one flow: the address, the mailed code, and a new user's name. */
export function SignInScreen({ navigation, route }) {
  const { t } = useLocale();
  const { user } = useSession();
  const getNowMs = useClockStore((state) => state.getNowMs);
  const storedSentCode = useSessionStore((state) => state.sentCode);
  // A copy, because the new session clears the stored value while CodeStep is still mounted.
  const [sentCode, setSentCode] = useState(storedSentCode);
  const [step, setStep] = useState(() => (canEnterCode(sentCode, getNowMs()) ? 'code' : 'email'));
  const { returnLabel, returnIcon = 'ticket' } = route.params ?? {};

  function handleCodeSent(newSentCode) {
    setSentCode(newSentCode);
    setStep('code');
  }

  function handleVerified({ hasChosenName }) {
    if (hasChosenName) navigation.goBack();
    else setStep('name');
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenContent>
        <OfflineBanner />
        {step === 'email' && (
          <EmailStep
            initialEmail={sentCode?.email ?? user?.email ?? ''}
            hasValidCode={(email) => canEnterCode(sentCode, getNowMs()) && email === sentCode.email}
            onCodeSent={handleCodeSent}
            onCodeAlreadySent={() => setStep('code')}
          />
        )}
        {step === 'code' && (
          <CodeStep
            sentCode={sentCode}
            onCodeSent={handleCodeSent}
            onChangeEmail={() => setStep('email')}
            onVerified={handleVerified}
          />
        )}
        {step === 'name' && (
          <>
            <StepHeading
              icon="person"
              title={t('signIn.nameTitle')}
              message={t('signIn.nameMessage')}
            />
            <NameForm
              initialName=""
              submitLabel={t('signIn.continue')}
              onSaved={() => navigation.goBack()}
            />
          </>
        )}
        {returnLabel ? (
          <RowGroup style={styles.returnCard}>
            <ListRow icon={returnIcon} overline={t('signIn.afterwards')} title={returnLabel} />
          </RowGroup>
        ) : null}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  returnCard: { marginTop: 'auto' },
});
