import { useSettingsStore } from './useStores';
import { useUserQuery } from './useUserQuery';
import { useDependencies } from '../context/DependenciesContext';
import { getAccount, updateAccount } from '../services/accountService';

/** Refreshes the stored user, and gives the server the app's language, which its mail follows. */
export function useAccountSync() {
  const { api, stores } = useDependencies();
  const language = useSettingsStore((state) => state.language);

  useUserQuery({
    queryKey: ['account', language],
    gcTime: 0,
    async queryFn() {
      const storedUser = await getAccount(api);
      const user =
        storedUser.language === language ? storedUser : await updateAccount(api, { language });
      stores.session.getState().updateUser(user);
      return user;
    },
  });
}
