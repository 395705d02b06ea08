import { useMemo } from 'react';

import { useCatalogue } from './useCatalogue';
import { usePoi } from './usePois';
import { createPassOffer, createTicketOffer } from '../utils/offer';

/** Returns the Offer for a product or a venue, or null, with the query that it comes from. */
export function useOffer({ productId, poiId }) {
  const catalogueQuery = useCatalogue();
  const poiQuery = usePoi(poiId);
  const product = catalogueQuery.data?.products.find(({ id }) => id === productId);
  const poi = poiQuery.data;

  return {
    offer: useMemo(() => createPassOffer(product) ?? createTicketOffer(poi), [product, poi]),
    offerQuery: poiId ? poiQuery : catalogueQuery,
  };
}
