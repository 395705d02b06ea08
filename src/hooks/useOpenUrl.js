import { toast } from '@backpackapp-io/react-native-toast';

import { useDependencies } from '../context/DependenciesContext';
import { useLocale } from '../context/useLocale';

/** Returns a function that opens a web or `tel:` address outside the app. */
export function useOpenUrl() {
  const { openUrl } = useDependencies();
  const { t } = useLocale();
  return (url) => openUrl(url).catch(() => toast(t('common.linkFailed')));
}
