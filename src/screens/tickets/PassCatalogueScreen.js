import { ProductList } from './catalogue/ProductList';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useLocale } from '../../context/useLocale';
import { useCatalogue } from '../../hooks/useCatalogue';
import { radii } from '../../styles/spacing';
import { OfflineBanner } from '../shared/OfflineBanner';

export function PassCatalogueScreen({ navigation }) {
  const { t } = useLocale();
  const catalogueQuery = useCatalogue();

  return (
    <Screen>
      <ScreenHeader title={t('passCatalogue.title')} />
      <ScreenContent>
        <QueryContent query={catalogueQuery} skeleton={<CatalogueSkeleton />}>
          {(catalogue) => (
            <>
              <OfflineBanner savedAt={catalogueQuery.dataUpdatedAt} />
              <ProductList
                catalogue={catalogue}
                onSelect={({ id }) => navigation.navigate('Checkout', { productId: id })}
                onRefresh={() => catalogueQuery.refetch()}
              />
            </>
          )}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}

function CatalogueSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="45%" height={34} />
      <SkeletonBlock width="70%" height={34} />
      <SkeletonBlock width="85%" height={42} radius={radii.card} />
      <SkeletonBlock height={240} radius={radii.pass} />
      <SkeletonBlock height={240} radius={radii.pass} />
    </Skeleton>
  );
}
