import { createI18n } from './i18n/createI18n';
import { createApiClient } from './services/apiClient';
import { createPersistedQueryClient } from './services/queryClient';
import { createStores } from './stores/createStores';

/**
 * Builds the objects that live as long as the app, from what the entry point handed in.
 *
 * @param {import('./context/DependenciesContext').Dependencies} dependencies
 */
export function createRuntime(dependencies) {
  const stores = createStores(dependencies);
  const api = createApiClient({
    baseUrl: dependencies.apiUrl,
    fetch: dependencies.fetch,
    getToken: () => stores.session.getState().token,
    onUnauthorized: stores.session.getState().expireToken,
    onReachabilityChange: (isReachable) => stores.connectivity.getState().setOffline(!isReachable),
  });

  const i18n = createI18n(stores.settings.getState().language);
  stores.settings.subscribe(({ language }) => {
    if (language !== i18n.language) i18n.changeLanguage(language);
  });

  return {
    ...dependencies,
    ...createPersistedQueryClient(dependencies.storage),
    stores,
    api,
    i18n,
  };
}
