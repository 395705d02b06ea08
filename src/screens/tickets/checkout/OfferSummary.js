import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useLocale } from '../../../context/useLocale';
import { formatYen } from '../../../utils/formatYen';
import { ItemThumbnail } from '../ItemThumbnail';
import { useItemText } from '../useItemText';

/** @param {{ offer: import('../../../utils/offer').Offer }} props */
export function OfferSummary({ offer }) {
  const { t, localize } = useLocale();
  const { formatModes } = useItemText();
  const { kind, name, product, poi, priceJpy, validityDays } = offer;

  return (
    <RowGroup isAccented>
      <ListRow
        leading={<ItemThumbnail area={product?.area} poiId={poi?.id} size={46} />}
        title={localize(name)}
        subtitle={t(`checkout.summary.${kind}`, {
          modes: product && formatModes(product),
          dayCount: validityDays,
          price: formatYen(priceJpy),
        })}
      />
    </RowGroup>
  );
}
