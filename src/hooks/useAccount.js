import { useMutation } from '@tanstack/react-query';

import { useClearUserData } from './useClearUserData';
import { useConnectivity } from './useConnectivity';
import { useSession } from './useSession';
import { sendUnsyncedUses } from './useTicketSync';
import { useDependencies } from '../context/DependenciesContext';
import { deleteAccount, updateAccount } from '../services/accountService';
import { deleteSession } from '../services/authService';

/** A mutation that saves an AccountUpdate. */
export function useUpdateAccount() {
  const { api, stores } = useDependencies();
  return useMutation({
    mutationFn: (update) => updateAccount(api, update),
    onSuccess: stores.session.getState().updateUser,
  });
}

/** A mutation that signs out, also when the server cannot be told. */
export function useSignOut() {
  const { api, stores } = useDependencies();
  const { isSignedIn } = useSession();
  const { isOffline } = useConnectivity();
  const clearUserData = useClearUserData();

  return useMutation({
    async mutationFn() {
      if (!isSignedIn || isOffline) return;
      await sendUnsyncedUses(api, stores);
      await deleteSession(api);
    },
    onSettled: clearUserData,
  });
}

export function useDeleteAccount() {
  const { api } = useDependencies();
  const clearUserData = useClearUserData();
  return useMutation({ mutationFn: () => deleteAccount(api), onSuccess: clearUserData });
}
