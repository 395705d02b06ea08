import { useDependencies } from '../context/DependenciesContext';
import { USER_QUERY_SCOPE } from '../services/queryClient';

/** Returns a function that ends the session and removes that user's data from the phone. */
export function useClearUserData() {
  const { stores, queryClient, queryPersister, invoiceFiles } = useDependencies();

  return async function clearUserData() {
    const userQueries = { queryKey: [USER_QUERY_SCOPE] };
    // Both stores change at once, and a failure to delete one thing stops no other.
    const storeWrites = [
      stores.session.getState().endSession(),
      stores.ticket.getState().clearPurchases(),
    ];
    queryClient.removeQueries(userQueries);
    await Promise.allSettled([
      ...storeWrites,
      queryPersister.removeQueries(userQueries),
      invoiceFiles.deleteAll(),
    ]);
  };
}
