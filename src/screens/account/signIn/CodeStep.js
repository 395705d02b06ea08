import { useState } from 'react';
import { View } from 'react-native';

import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { TextButton } from '../../../components/TextButton';
import { SIGN_IN_CODE_LENGTH } from '../../../config/accountLimits';
import { useLocale } from '../../../context/useLocale';
import { useServerClock } from '../../../hooks/useServerClock';
import { useRequestCode, useVerifyCode } from '../../../hooks/useSignIn';
import { colors } from '../../../styles/colors';
import { getResendDelayMs } from '../../../utils/sentCode';
import { SECOND_MS } from '../../../utils/tokyoTime';

export function CodeStep({ sentCode, onCodeSent, onChangeEmail, onVerified }) {
  const { t } = useLocale();
  const { email } = sentCode;
  const [code, setCode] = useState('');
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();

  function submitCode(completeCode) {
    verification.mutate({ email, code: completeCode }, { onSuccess: onVerified });
  }

  function handleCodeChange(nextCode) {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode() {
    handleCodeChange('');
    codeRequest.mutate(email, { onSuccess: onCodeSent });
  }

  return (
    <>
      <StepHeading icon="mail" title={t('signIn.codeTitle')} message={t('signIn.codeMessage')}>
        <AppText weight={600}>{email}</AppText>
      </StepHeading>
      <CodeInput code={code} onChange={handleCodeChange} />
      <ErrorNotice error={verification.error ?? codeRequest.error} />
      <Button
        label={t('signIn.verify')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <ResendButton sentCode={sentCode} isSending={codeRequest.isPending} onPress={resendCode} />
        <TextButton
          label={t('signIn.changeEmail')}
          color={colors.foregroundSecondary}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

function ResendButton({ sentCode, isSending, onPress }) {
  const { t } = useLocale();
  const nowMs = useServerClock(SECOND_MS);
  const remainingSec = Math.floor(getResendDelayMs(sentCode, nowMs) / SECOND_MS);
  const isWaiting = remainingSec >= 0;
  return (
    <TextButton
      label={isWaiting ? t('signIn.resendIn', { seconds: remainingSec }) : t('signIn.resend')}
      disabled={isWaiting || isSending}
      onPress={onPress}
    />
  );
}
