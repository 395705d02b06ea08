import { StyleSheet } from 'react-native';

import { SellerDetails } from './SellerDetails';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useLocale } from '../../context/useLocale';
import { useOperator } from '../../hooks/useOperator';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { OfflineBanner } from '../shared/OfflineBanner';

const iconByDocument = {
  terms: 'document-text',
  privacyNotice: 'shield-checkmark',
  commerceNotice: 'storefront',
};

export function LegalScreen({ navigation }) {
  const { t, localize } = useLocale();
  const operatorQuery = useOperator();

  return (
    <Screen>
      <ScreenHeader title={t('legal.title')} />
      <ScreenContent>
        <QueryContent
          query={operatorQuery}
          skeleton={
            <Skeleton>
              <SkeletonRows rowCount={5} />
            </Skeleton>
          }
        >
          {({ seller, dataCredits }) => (
            <>
              <OfflineBanner savedAt={operatorQuery.dataUpdatedAt} />
              <RowGroup>
                {Object.entries(iconByDocument).map(([document, icon]) => (
                  <ListRow
                    key={document}
                    icon={icon}
                    iconColor={colors.train}
                    title={t(`legal.${document}`)}
                    onPress={() => navigation.navigate('LegalText', { document })}
                  />
                ))}
              </RowGroup>
              <SellerDetails seller={seller} />
              <SectionLabel style={styles.label}>{t('legal.dataCredits')}</SectionLabel>
              <Card style={styles.credits}>
                {[...dataCredits.map(localize), t('legal.fontCredit')].map((credit, index) => (
                  <Caption key={index} selectable>
                    {credit}
                  </Caption>
                ))}
              </Card>
            </>
          )}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.small },
  credits: { gap: spacing.medium },
});
