import { useUserQuery } from './useUserQuery';
import { useDependencies } from '../context/DependenciesContext';
import { getPaymentProfile } from '../services/paymentProfileService';

export const PAYMENT_PROFILE_QUERY_KEY = ['paymentProfile'];

/** A query whose data is the saved card, or null when there is none. */
export function usePaymentProfile() {
  const { api } = useDependencies();
  return useUserQuery({
    queryKey: PAYMENT_PROFILE_QUERY_KEY,
    queryFn: () => getPaymentProfile(api),
  });
}
