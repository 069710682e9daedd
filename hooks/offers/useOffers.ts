import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { getOfferListQuery, getOfferQuery } from '@/services/queries/offerQueries';
import type { Offer } from '@/types/models';

export function useOpenOffers(): UseQueryResult<Offer[]> {
  return useQuery(getOfferListQuery(useSession()));
}

export function useOffer(offerId: string): UseQueryResult<Offer> {
  return useQuery(getOfferQuery(useSession(), offerId));
}
