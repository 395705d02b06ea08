import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../context/useLocale';
import { useSignOut } from '../../hooks/useAccount';
import { useConnectivity } from '../../hooks/useConnectivity';

export function SignOutSheet({ isOpen, onClose }) {
  const { t } = useLocale();
  const { isOffline } = useConnectivity();
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('signOut.title')}
      message={t('signOut.message')}
      action={{
        label: t('signOut.confirm'),
        variant: 'danger',
        isLoading: signOut.isPending,
        onPress: () => signOut.mutate(undefined, { onSettled: onClose }),
      }}
      onClose={onClose}
    >
      {isOffline && (
        <Notice tone="warning" title={t('offline.title')} message={t('signOut.offlineWarning')} />
      )}
    </ConfirmSheet>
  );
}
