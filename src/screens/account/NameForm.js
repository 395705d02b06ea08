import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { useLocale } from '../../context/useLocale';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useConnectivity } from '../../hooks/useConnectivity';
import { nameFormSchema } from '../../utils/accountSchemas';

export function NameForm({ initialName, submitLabel, onSaved }) {
  const { t } = useLocale();
  const { isOffline } = useConnectivity();
  const update = useUpdateAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: initialName },
  });
  const submitName = handleSubmit((values) => update.mutate(values, { onSuccess: onSaved }));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <ErrorNotice error={update.error} />
      <Button
        label={submitLabel}
        isLoading={update.isPending}
        disabled={isOffline}
        onPress={submitName}
      />
    </>
  );
}
