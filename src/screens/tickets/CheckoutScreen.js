import { CheckoutForm } from './checkout/CheckoutForm';
import { usePayment } from './checkout/usePayment';
import { PurchaseNotice } from './PurchaseNotice';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useLocale } from '../../context/useLocale';
import { useOffer } from '../../hooks/useOffer';
import { radii } from '../../styles/spacing';

export function CheckoutScreen({ navigation, route }) {
  const { t } = useLocale();
  const { offer, offerQuery } = useOffer(route.params);
  const payment = usePayment({ refetchOffer: offerQuery.refetch });

  return (
    <Screen>
      <ScreenHeader title={t('checkout.title')} />
      {offer ? (
        <CheckoutForm offer={offer} requestedDate={route.params.startDate} payment={payment} />
      ) : (
        <ScreenContent>
          <PurchaseNotice />
          <QueryContent query={offerQuery} skeleton={<CheckoutSkeleton />}>
            {() => (
              <EmptyState
                icon="ticket"
                title={t('checkout.notOnSaleTitle')}
                message={t('checkout.notOnSaleMessage')}
                action={{
                  label: t('ticketList.browsePasses'),
                  onPress: () => navigation.popTo('PassCatalogue'),
                }}
              />
            )}
          </QueryContent>
        </ScreenContent>
      )}
    </Screen>
  );
}

function CheckoutSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={76} radius={radii.card} />
      <SkeletonBlock width={100} height={16} />
      <SkeletonBlock height={58} radius={radii.field} />
      <SkeletonBlock height={136} radius={radii.card} />
      <SkeletonBlock height={126} radius={radii.card} />
    </Skeleton>
  );
}
