import { useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { useLocale } from '../../../context/useLocale';
import { formatYen } from '../../../utils/formatYen';
import { joinParts } from '../../../utils/joinParts';
import { useItemText } from '../useItemText';

/** Opens a sheet that explains the item in the visitor's own language. */
export function ItemInfoButton({ item }) {
  const { t, localize } = useLocale();
  const { formatDates, formatModes, formatRefundDeadline } = useItemText();
  const [isOpen, setIsOpen] = useState(false);
  const { kind, status } = item;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('ticketDisplay.details')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={localize(item.name)} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <ListRow
            icon="ticket"
            title={formatDates(item)}
            subtitle={joinParts(
              formatModes(item),
              t('ticketDisplay.pricePaid', { amount: formatYen(item.priceJpy) }),
            )}
          />
          <ListRow
            icon="qr-code"
            title={t('ticketDisplay.howToUse')}
            subtitle={t(`ticketDisplay.instructions.${kind}`)}
          />
          <ListRow
            icon="arrow-undo"
            title={t('refund.heading')}
            subtitle={status === 'upcoming' ? formatRefundDeadline(item) : t(`refund.rule.${kind}`)}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
