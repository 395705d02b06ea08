import { SellerDetails } from './SellerDetails';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useLocale } from '../../context/useLocale';
import { useOperator } from '../../hooks/useOperator';
import { OfflineBanner } from '../shared/OfflineBanner';

const SKELETON_LINE_WIDTHS = ['45%', '100%', '96%', '70%', '40%', '100%', '92%', '55%'];

export function LegalTextScreen({ navigation, route }) {
  const { t, localize } = useLocale();
  const { document } = route.params;
  const operatorQuery = useOperator();

  const skeleton = (
    <Skeleton>
      {SKELETON_LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} width={width} height={14} />
      ))}
    </Skeleton>
  );

  function renderDocument(operator) {
    const text = localize(operator[document]);
    if (text === '') {
      return (
        <EmptyState
          icon="document-text"
          title={t('legal.emptyTitle')}
          message={t('legal.emptyMessage')}
          action={{ label: t('feedback.title'), onPress: () => navigation.navigate('Feedback') }}
        />
      );
    }
    return (
      <>
        <OfflineBanner savedAt={operatorQuery.dataUpdatedAt} />
        <AppText selectable>{text}</AppText>
        <SellerDetails seller={operator.seller} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t(`legal.${document}`)} />
      <ScreenContent>
        <QueryContent query={operatorQuery} skeleton={skeleton}>
          {renderDocument}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}
