import { createPersistedStore } from './createPersistedStore';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

const TOKEN_KEY = 'kinme.token';

/**
 * The user is kept in `storage` and the token in `secureStorage`. A user without a token is an
 * expired session: the phone still holds that user's passes, and any request needs a new sign-in.
 */
export function createSessionStore(storage, secureStorage) {
  // Secure storage can fail, such as after an OS update. The session then lasts for this launch.
  const warnOfFailure = (error) => console.warn('secure storage failed:', error);
  const readToken = () => secureStorage.getItem(TOKEN_KEY).catch(warnOfFailure);
  const writeToken = (token) => secureStorage.setItem(TOKEN_KEY, token).catch(warnOfFailure);
  const deleteToken = () => secureStorage.removeItem(TOKEN_KEY).catch(warnOfFailure);

  const partialize = ({ user, sentCode }) => ({ user, sentCode });
  return createPersistedStore({ storage, name: 'session', version: 1, partialize }, (set, get) => ({
    /** @type {Schemas['User'] | null} */
    user: null,
    /** @type {string | null} */
    token: null,
    /**
     * Persisted, because the system can end the app while the visitor reads their mail.
     *
     * @type {import('../utils/sentCode').SentCode | null}
     */
    sentCode: null,

    setSentCode(sentCode) {
      set({ sentCode });
    },

    async restoreToken() {
      // The iOS keychain survives an uninstall, so a token without a user is an earlier install's.
      if (!get().user) return deleteToken();
      set({ token: (await readToken()) ?? null });
    },

    /** @param {Schemas['Session']} session */
    async startSession({ token, user }) {
      await writeToken(token);
      set({ token, user, sentCode: null });
    },

    /** Ignores a late response about a user who has since signed out. */
    updateUser(user) {
      if (user.id === get().user?.id) set({ user });
    },

    /** Ignores a late refusal of a token that has since been replaced. */
    expireToken(rejectedToken) {
      if (rejectedToken !== get().token) return;
      set({ token: null });
      deleteToken();
    },

    async endSession() {
      set({ token: null, user: null });
      await deleteToken();
    },
  }));
}
