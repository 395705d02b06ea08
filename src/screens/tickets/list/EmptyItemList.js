import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { PassStackIllustration } from './PassStackIllustration';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../context/useLocale';
import { usePurchase } from '../../../hooks/usePurchase';
import { useSession } from '../../../hooks/useSession';
import { useTicketStore } from '../../../hooks/useStores';
import { useTicketSync } from '../../../hooks/useTicketSync';
import { radii, spacing } from '../../../styles/spacing';

/** Says that there are no passes only once that is known. */
export function EmptyItemList({ segment }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { user, isSignedIn } = useSession();
  const { error, refetch } = useTicketSync();
  const { purchase } = usePurchase();
  const hasSynced = useTicketStore((state) => state.syncedAt !== null);
  const isAwaitingFirstSync = isSignedIn && !hasSynced;
  const isAwaitingPurchase = segment === 'passes' && purchase?.status === 'pending';

  if (isAwaitingFirstSync && error) return <ErrorState error={error} onRetry={refetch} />;
  if (isAwaitingFirstSync || isAwaitingPurchase) return <ItemListSkeleton />;
  return (
    <EmptyState
      icon="time"
      illustration={segment === 'passes' ? <PassStackIllustration /> : undefined}
      title={t(`ticketList.empty.${segment}.title`)}
      message={t(`ticketList.empty.${segment}.message`)}
      action={{
        label: t('ticketList.browsePasses'),
        onPress: () => navigation.navigate('PassCatalogue'),
      }}
    >
      {!user && (
        <TextButton
          label={t('ticketList.signInToRestore')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </EmptyState>
  );
}

function ItemListSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={100} height={16} />
      <SkeletonBlock height={184} radius={radii.pass} />
      <SkeletonBlock height={84} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: spacing.medium },
});
