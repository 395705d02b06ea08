import { useMutation, useQueryClient } from '@tanstack/react-query';

import { PAYMENT_PROFILE_QUERY_KEY } from './usePaymentProfile';
import { useUserQueryKey } from './useUserQuery';
import { useDependencies } from '../context/DependenciesContext';
import {
  createVaultSession,
  deletePaymentProfile,
  savePaymentProfile,
} from '../services/paymentProfileService';
import { isRefusal } from '../utils/requestOutcome';

/**
 * Adds or replaces the card. The gateway's form is open while there is a `vaultSession`, and the
 * old card stays until the server has confirmed the new one.
 */
export function useCardSetup() {
  const { api } = useDependencies();
  const setCard = useCardCache();
  const opening = useMutation({ mutationFn: () => createVaultSession(api) });
  const saving = useMutation({
    mutationFn: (vaultSessionId) => savePaymentProfile(api, vaultSessionId),
    onSuccess: setCard,
  });

  function saveCard(vaultSessionId) {
    opening.reset();
    saving.mutate(vaultSessionId);
  }

  return {
    vaultSession: opening.data,
    isOpening: opening.isPending,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    error: opening.error ?? saving.error,
    /** The gateway still holds the card, so the visitor need not type it again. */
    canRetrySave: saving.isError && !isRefusal(saving.error),
    openForm() {
      saving.reset();
      opening.mutate();
    },
    closeForm: opening.reset,
    completeForm: () => saveCard(opening.data.id),
    retrySave: () => saveCard(saving.variables),
  };
}

export function useCardDeletion() {
  const { api } = useDependencies();
  const setCard = useCardCache();
  return useMutation({
    mutationFn: () => deletePaymentProfile(api),
    onSuccess: () => setCard(null),
  });
}

function useCardCache() {
  const queryClient = useQueryClient();
  const queryKey = useUserQueryKey(PAYMENT_PROFILE_QUERY_KEY);
  return async function setCard(card) {
    // A refresh that is still in flight would bring the previous card back.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, card);
  };
}
