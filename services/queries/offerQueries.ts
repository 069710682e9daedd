import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { ApiSchemas, Offer } from '@/types/models';

import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

const LIST_KEY = [...queryKeys.offers, 'list'];
const DETAIL_KEY = [...queryKeys.offers, 'detail'];

function storeOfferDetail(queryClient: QueryClient, receivedOffer: ApiSchemas['Offer']): Offer {
  const offer = { ...receivedOffer, deadlineMs: Date.now() + receivedOffer.expiresInMs };
  queryClient.setQueryData([...DETAIL_KEY, offer.id], offer);
  return offer;
}

function updateOfferList(
  queryClient: QueryClient,
  updateOffers: (offers: Offer[]) => Offer[],
): void {
  queryClient.setQueryData<Offer[]>(LIST_KEY, (offers = []) => updateOffers(offers));
  // A reply that is still in flight may predate this change, so the request starts again.
  if (queryClient.isFetching({ queryKey: LIST_KEY }) > 0) {
    void queryClient.refetchQueries({ queryKey: LIST_KEY });
  }
}

export function storeOffer(queryClient: QueryClient, receivedOffer: ApiSchemas['Offer']): void {
  const offer = storeOfferDetail(queryClient, receivedOffer);
  updateOfferList(queryClient, (offers) => {
    const otherOffers = offers.filter(({ jobId }) => jobId !== offer.jobId);
    return offer.response === 'pending' ? [offer, ...otherOffers] : otherOffers;
  });
}

export function markOffersTaken(queryClient: QueryClient, jobId: string): void {
  queryClient.setQueriesData<Offer>({ queryKey: DETAIL_KEY }, (offer) =>
    offer?.jobId === jobId ? { ...offer, response: 'taken' } : undefined,
  );
  updateOfferList(queryClient, (offers) => offers.filter((offer) => offer.jobId !== jobId));
}

export function getOfferListQuery({ api, queryClient }: QueryContext): UseQueryOptions<Offer[]> {
  return {
    queryKey: LIST_KEY,
    async queryFn() {
      const { items } = await unwrapResult(api.GET('/api/offers'));
      return items.map((offer) => storeOfferDetail(queryClient, offer));
    },
  };
}

export function getOfferQuery(
  { api, queryClient }: QueryContext,
  offerId: string,
): UseQueryOptions<Offer> {
  return {
    queryKey: [...DETAIL_KEY, offerId],
    async queryFn() {
      const request = api.GET('/api/offers/{id}', { params: { path: { id: offerId } } });
      return storeOfferDetail(queryClient, await unwrapResult(request));
    },
  };
}
