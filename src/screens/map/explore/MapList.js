import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { LayerChips } from './LayerChips';
import { LayerStatus } from './LayerStatus';
import { MapListRow } from './MapListRow';
import { useAndroidBackButton } from './useAndroidBackButton';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { TabHeader } from '../../../components/TabHeader';
import { useLocale } from '../../../context/useLocale';
import { spacing } from '../../../styles/spacing';
import { joinParts } from '../../../utils/joinParts';
import { sortByDistance } from '../../../utils/mapItems';
import { TimetableAttribution } from '../../shared/TimetableAttribution';

/** The map's items as a list, nearest to `center` first: for screen readers, and when tiles cannot load. */
export function MapList({ layers, center, onShowOnMap, onClose }) {
  const { t } = useLocale();
  const { groups, attribution } = layers;
  const sections = useMemo(
    () => groups.map(({ kind, items }) => ({ key: kind, data: sortByDistance(items, center) })),
    [groups, center],
  );
  const hasItems = sections.length > 0;
  useAndroidBackButton(onClose);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <TabHeader
          title={t('map.listTitle')}
          action={<IconButton icon="map-outline" label={t('map.showMap')} onPress={onClose} />}
        />
        <LayerChips />
        <SectionList
          tabIndex={0}
          sections={sections}
          renderItem={({ item }) => <MapListRow item={item} onShowOnMap={onShowOnMap} />}
          renderSectionHeader={({ section }) => (
            <SectionLabel style={styles.block}>
              {joinParts(t(`map.sections.${section.key}`), section.data.length)}
            </SectionLabel>
          )}
          stickySectionHeadersEnabled={false}
          initialNumToRender={20}
          ItemSeparatorComponent={RowDivider}
          ListHeaderComponent={
            hasItems ? <LayerStatus layers={layers} style={styles.block} /> : null
          }
          ListEmptyComponent={<EmptyList layers={layers} />}
          ListFooterComponent={
            hasItems && attribution ? (
              <TimetableAttribution attribution={attribution} style={styles.block} />
            ) : null
          }
          contentContainerStyle={styles.content}
        />
      </Screen>
    </View>
  );
}

function RowDivider() {
  return <Divider bold />;
}

function EmptyList({ layers }) {
  const { t } = useLocale();
  if (layers.error) return <ErrorState error={layers.error} onRetry={layers.retry} />;
  if (layers.isLoading) {
    return (
      <Skeleton style={styles.block}>
        <SkeletonRows rowCount={8} />
      </Skeleton>
    );
  }
  return <EmptyState icon="layers" title={t('map.empty.title')} message={t('map.empty.message')} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  block: { marginTop: spacing.large, marginBottom: spacing.tiny },
});
