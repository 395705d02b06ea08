import { EmptyState } from './EmptyState';
import { useLocale } from '../context/useLocale';
import { colors } from '../styles/colors';
import { getErrorMessage } from '../utils/apiError';

/** Says why content did not load, and offers a retry in its place. */
export function ErrorState({ error, onRetry }) {
  const { t } = useLocale();
  const action = {
    label: t('common.retry'),
    icon: 'refresh',
    variant: 'secondary',
    onPress: () => onRetry(),
  };

  if (error.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        color={colors.warning}
        title={t('offline.title')}
        message={t('offline.loadsOnReconnect')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert"
      color={colors.danger}
      title={t('common.loadFailed')}
      message={getErrorMessage(error, t)}
      action={action}
    />
  );
}
