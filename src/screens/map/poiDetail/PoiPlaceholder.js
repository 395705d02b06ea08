import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { usePhotoSize } from './PhotoPager';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { FloatingHeader } from '../../../components/FloatingHeader';
import { Screen } from '../../../components/Screen';
import { ScreenContent } from '../../../components/ScreenContent';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useLocale } from '../../../context/useLocale';
import { radii, spacing } from '../../../styles/spacing';

/** POI Detail while its point of interest is loading, has failed to load, or has been removed. */
export function PoiPlaceholder({ query: { error, refetch } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (!error) return <PoiSkeleton />;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenContent>
        {error.code === 'not_found' ? (
          <EmptyState
            icon="location"
            title={t('poi.removed.title')}
            message={t('poi.removed.message')}
            action={{
              label: t('poi.removed.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
            }}
          />
        ) : (
          <ErrorState error={error} onRetry={refetch} />
        )}
      </ScreenContent>
    </Screen>
  );
}

function PoiSkeleton() {
  const photoSize = usePhotoSize();
  return (
    <Screen isFullBleed>
      <FloatingHeader />
      <Skeleton>
        <SkeletonBlock {...photoSize} radius={0} />
        <View style={styles.lines}>
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="75%" height={30} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="85%" height={14} />
          <SkeletonBlock height={180} radius={radii.card} />
        </View>
      </Skeleton>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.medium, padding: spacing.screen, paddingTop: spacing.small },
});
