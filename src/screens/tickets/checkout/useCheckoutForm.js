import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useClockStore } from '../../../hooks/useStores';
import {
  createCheckoutSchema,
  getDefaultStartDate,
  MIN_QUANTITY,
} from '../../../utils/checkoutRules';

/** The start date and quantity. A date that becomes invalid gets an error and is never shifted. */
export function useCheckoutForm(offer, requestedDate, nowMs) {
  const getNowMs = useClockStore((state) => state.getNowMs);
  const { control, handleSubmit, trigger } = useForm({
    mode: 'onChange',
    resolver: zodResolver(createCheckoutSchema(offer, getNowMs)),
    defaultValues: {
      startDate: requestedDate ?? getDefaultStartDate(offer, nowMs),
      quantity: MIN_QUANTITY,
    },
  });
  const startDate = useController({ control, name: 'startDate' });
  const quantity = useController({ control, name: 'quantity' });

  // Midnight or the venue's closing time can pass while the form is open.
  useEffect(() => {
    trigger('startDate');
  }, [trigger, nowMs, offer]);

  return {
    startDate: startDate.field.value,
    startDateErrorKey: startDate.fieldState.error?.message,
    setStartDate: startDate.field.onChange,
    quantity: quantity.field.value,
    setQuantity: quantity.field.onChange,
    handleSubmit,
  };
}
