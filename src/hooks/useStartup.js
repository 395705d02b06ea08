import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreStores } from '../stores/createStores';
import { fontAssets } from '../styles/fontAssets';

/** Loads fonts and stored data behind the splash screen. No failure there keeps the app closed. */
export function useStartup({ stores, queryClient, queryPersister, hideSplashScreen }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    Promise.allSettled([
      loadFonts(fontAssets),
      restoreStores(stores),
      queryPersister.restoreQueries(queryClient),
    ]).then(() => setIsReady(true));
  }, [stores, queryClient, queryPersister]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  return isReady;
}
