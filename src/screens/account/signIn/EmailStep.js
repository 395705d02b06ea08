import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { StepHeading } from './StepHeading';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../context/useLocale';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { useRequestCode } from '../../../hooks/useSignIn';
import { emailFormSchema } from '../../../utils/accountSchemas';

/** An address that `hasValidCode` gets no second code, which the server would refuse for 60 s. */
export function EmailStep({ initialEmail, hasValidCode, onCodeSent, onCodeAlreadySent }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isOffline } = useConnectivity();
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (hasValidCode(email)) onCodeAlreadySent();
    else if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: onCodeSent });
  });

  return (
    <>
      <StepHeading icon="mail" title={t('signIn.emailTitle')} message={t('signIn.emailMessage')} />
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.emailLabel')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t('signIn.sendCode')}
        isLoading={codeRequest.isPending}
        disabled={isOffline}
        onPress={submitEmail}
      />
      <TextButton
        label={t('legal.privacyNotice')}
        onPress={() => navigation.navigate('LegalText', { document: 'privacyNotice' })}
      />
    </>
  );
}
