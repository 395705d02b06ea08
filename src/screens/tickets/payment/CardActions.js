import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../context/useLocale';
import { useCardDeletion } from '../../../hooks/useCardSetup';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { colors } from '../../../styles/colors';
import { formatCardName } from '../../../utils/paymentCard';
import { OfflineBanner } from '../../shared/OfflineBanner';

/** Add, or replace and delete. */
export function CardActions({ card, cardSetup }) {
  const { t } = useLocale();
  const { isOffline } = useConnectivity();
  const { isOpening, isSaving, canRetrySave, error, openForm, retrySave } = cardSetup;
  const isBusy = isOpening || isSaving;

  function getLabelKey() {
    if (isSaving) return 'paymentProfile.saving';
    if (canRetrySave) return 'paymentProfile.retrySave';
    return card ? 'paymentProfile.replace' : 'paymentProfile.add';
  }

  return (
    <ScreenFooter>
      {isOffline ? (
        <OfflineBanner message={t('paymentProfile.offline')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={t(getLabelKey())}
        icon="card"
        isLoading={isBusy}
        disabled={isOffline}
        onPress={canRetrySave ? retrySave : openForm}
      />
      {card && <DeleteCardButton card={card} disabled={isOffline || isBusy} />}
    </ScreenFooter>
  );
}

function DeleteCardButton({ card, disabled }) {
  const { t } = useLocale();
  const deletion = useCardDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <TextButton
        label={t('paymentProfile.delete')}
        color={colors.danger}
        disabled={disabled}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('paymentProfile.deleteTitle')}
        message={t('paymentProfile.deleteMessage', { card: formatCardName(card) })}
        error={deletion.error}
        action={{
          label: t('paymentProfile.confirmDelete'),
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(),
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
