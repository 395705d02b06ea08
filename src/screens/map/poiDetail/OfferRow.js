import { ListRow } from '../../../components/ListRow';
import { useLocale } from '../../../context/useLocale';
import { useSession } from '../../../hooks/useSession';
import { colors } from '../../../styles/colors';
import { formatYen } from '../../../utils/formatYen';
import { joinParts } from '../../../utils/joinParts';

/** @param {{ poi: object, offer: 'ticket' | 'discount' | 'expiredDiscount' }} props */
export function OfferRow({ poi, offer }) {
  const { t, localize, formatDate } = useLocale();
  const { isSignedIn } = useSession();

  switch (offer) {
    case 'ticket':
      return (
        <ListRow
          icon="ticket"
          title={joinParts(t('poi.entryTicket'), formatYen(poi.ticketPriceJpy))}
          subtitle={t('poi.ticketHint')}
        />
      );
    case 'discount':
      return (
        <ListRow
          icon="pricetag"
          title={localize(poi.discountText)}
          subtitle={
            isSignedIn
              ? t('discount.validUntil', { date: formatDate(poi.discountValidUntil, 'withYear') })
              : t('discount.signInPrompt')
          }
        />
      );
    case 'expiredDiscount':
      return (
        <ListRow
          icon="pricetag"
          iconColor={colors.foregroundSecondary}
          title={t('discount.ended')}
        />
      );
  }
}
