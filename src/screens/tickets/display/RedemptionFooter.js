import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useLocale } from '../../../context/useLocale';
import { useTicketRedemption } from '../../../hooks/useTicketRedemption';

/** "Use now" for an attraction ticket on its visit date. A group can use all of its tickets at once. */
export function RedemptionFooter({ ticket, orderItems }) {
  const { t } = useLocale();
  const redeemTickets = useTicketRedemption();
  const [isConfirming, setIsConfirming] = useState(false);
  const activeTickets = orderItems.filter(({ status }) => status === 'active');

  return (
    <ScreenFooter>
      <Button label={t('redemption.start')} icon="enter" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('redemption.confirmTitle')}
        message={t('redemption.confirmMessage')}
        cancelLabel={t('redemption.notYet')}
        action={{ label: t('redemption.useOne'), onPress: () => redeemTickets([ticket]) }}
        onClose={() => setIsConfirming(false)}
      >
        {activeTickets.length > 1 && (
          <Button
            variant="secondary"
            label={t('redemption.useAll', { ticketCount: activeTickets.length })}
            onPress={() => redeemTickets(activeTickets)}
          />
        )}
      </ConfirmSheet>
    </ScreenFooter>
  );
}
