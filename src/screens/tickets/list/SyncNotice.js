import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components/Notice';
import { useLocale } from '../../../context/useLocale';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { useSession } from '../../../hooks/useSession';
import { useTicketStore } from '../../../hooks/useStores';
import { useTicketSync } from '../../../hooks/useTicketSync';
import { OfflineBanner } from '../../shared/OfflineBanner';

/** Says why the stored passes may be out of date, or renders nothing. */
export function SyncNotice() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isOffline } = useConnectivity();
  const { isExpired } = useSession();
  const { isError, refetch } = useTicketSync();
  const syncedAt = useTicketStore((state) => state.syncedAt);
  const noticeProps = { tone: 'warning', message: t('ticketList.savedItemsWork') };

  if (isOffline) return <OfflineBanner savedAt={syncedAt} />;
  if (isExpired) {
    const openSignIn = () => navigation.navigate('SignIn');
    return <Notice {...noticeProps} title={t('ticketList.signInAgain')} onPress={openSignIn} />;
  }
  if (isError && syncedAt !== null) {
    return <Notice {...noticeProps} title={t('ticketList.syncFailed')} onPress={() => refetch()} />;
  }
  return null;
}
