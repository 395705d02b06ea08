import { usePurchasedItems } from './usePurchasedItems';
import { useTicketStore } from './useStores';
import { getRefundStatus } from '../utils/refundRules';

/** Returns what ticketStore holds of one order. It sends no request. */
export function useStoredOrder(orderId) {
  const isOfOrder = (record) => record.orderId === orderId;
  const items = usePurchasedItems().filter(isOfOrder);
  const invoices = useTicketStore((state) => state.invoices).filter(isOfOrder);
  return {
    items,
    totalJpy: items.reduce((sum, { priceJpy }) => sum + priceJpy, 0),
    invoice: invoices.find(({ kind }) => kind === 'invoice'),
    refundStatus: getRefundStatus(items, invoices),
  };
}
