import { useMutation } from '@tanstack/react-query';

import { useClearUserData } from './useClearUserData';
import { useDependencies } from '../context/DependenciesContext';
import { useLocale } from '../context/useLocale';
import { requestSignInCode, verifySignInCode } from '../services/authService';

/** A mutation that mails a code to an email address, and resolves to the SentCode. */
export function useRequestCode() {
  const { api, stores } = useDependencies();
  const { language } = useLocale();

  return useMutation({
    async mutationFn(email) {
      await requestSignInCode(api, { email, language });
      return { email, sentAtMs: stores.clock.getState().getNowMs() };
    },
    onSuccess: stores.session.getState().setSentCode,
  });
}

/** A mutation that exchanges `{ email, code }` for a session, and resolves to its user. */
export function useVerifyCode() {
  const { api, stores } = useDependencies();
  const clearUserData = useClearUserData();

  return useMutation({
    async mutationFn(verification) {
      const session = await verifySignInCode(api, verification);
      const { user: previousUser, startSession } = stores.session.getState();
      // An expired session leaves its user's passes on the phone, and another user must not get them.
      if (previousUser?.id !== session.user.id) await clearUserData();
      await startSession(session);
      return session.user;
    },
  });
}
