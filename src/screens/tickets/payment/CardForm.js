import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/EmptyState';
import { ScreenContent } from '../../../components/ScreenContent';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { REQUEST_TIMEOUT_MS } from '../../../config/api';
import { useDependencies } from '../../../context/DependenciesContext';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { radii, sizes, spacing } from '../../../styles/spacing';

/** The gateway's form, with its loading and failed states. */
export function CardForm({ vaultSession, onComplete }) {
  const { t } = useLocale();
  const { CardFormView } = useDependencies();
  const insets = useSafeAreaInsets();
  const [loadStatus, setLoadStatus] = useState('loading');

  useEffect(() => {
    if (loadStatus !== 'loading') return undefined;
    const timeoutId = setTimeout(() => setLoadStatus('failed'), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [loadStatus]);

  if (loadStatus === 'failed') {
    return (
      <ScreenContent>
        <EmptyState
          icon="alert"
          color={colors.danger}
          title={t('paymentProfile.formFailedTitle')}
          message={t('paymentProfile.formFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => setLoadStatus('loading') }}
        />
      </ScreenContent>
    );
  }
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <CardFormView
        label={t('paymentProfile.formTitle')}
        formUrl={vaultSession.formUrl}
        returnUrl={vaultSession.returnUrl}
        onLoad={() => setLoadStatus('loaded')}
        onError={() => setLoadStatus('failed')}
        onReturn={onComplete}
      />
      {loadStatus === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Skeleton>
            <SkeletonBlock width="50%" height={32} />
            <SkeletonBlock height={sizes.primaryButton} radius={radii.field} />
            <SkeletonBlock height={sizes.primaryButton} radius={radii.field} />
            <SkeletonBlock height={sizes.primaryButton} radius={radii.button} />
          </Skeleton>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  cover: { padding: spacing.screen, backgroundColor: colors.background },
});
