import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { Unsubscribe } from '@/services/appServices';
import type { ApiSchemas, Offer } from '@/types/models';

import { watchQueryData, type QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

const LIST_KEY = [...queryKeys.offers, 'list'];
const DETAIL_KEY = [...queryKeys.offers, 'detail'];

type ClosingResponse = 'accepted' | 'taken' | 'expired';

function isOfferPending(offer: ApiSchemas['Offer']): boolean {
  return offer.response === 'pending';
}

function storeOfferDetail(queryClient: QueryClient, receivedOffer: ApiSchemas['Offer']): Offer {
  const queryKey = [...DETAIL_KEY, receivedOffer.id];
  const cachedOffer = queryClient.getQueryData<Offer>(queryKey);
  // A delayed reply must neither reopen a closed offer nor lengthen its countdown.
  if (cachedOffer && !isOfferPending(cachedOffer) && isOfferPending(receivedOffer)) {
    return cachedOffer;
  }
  const deadlineMs = Math.min(
    Date.now() + receivedOffer.expiresInMs,
    cachedOffer?.deadlineMs ?? Infinity,
  );
  const offer = { ...receivedOffer, deadlineMs };
  queryClient.setQueryData(queryKey, offer);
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

export function storeOffer(queryClient: QueryClient, receivedOffer: ApiSchemas['Offer']): Offer {
  const offer = storeOfferDetail(queryClient, receivedOffer);
  updateOfferList(queryClient, (offers) => {
    if (!isOfferPending(offer)) {
      return offers.filter(({ id }) => id !== offer.id);
    }
    return offers.some(({ id }) => id === offer.id)
      ? offers.map((listedOffer) => (listedOffer.id === offer.id ? offer : listedOffer))
      : [offer, ...offers];
  });
  return offer;
}

/** An offer that the worker has answered keeps its answer. */
function closeMatchingOffers(
  queryClient: QueryClient,
  isMatch: (offer: Offer) => boolean,
  response: ClosingResponse,
): void {
  queryClient.setQueriesData<Offer>({ queryKey: DETAIL_KEY }, (offer) =>
    offer && isMatch(offer) && isOfferPending(offer) ? { ...offer, response } : undefined,
  );
  updateOfferList(queryClient, (offers) => offers.filter((offer) => !isMatch(offer)));
}

/** Closes the pending offer for `jobId`. */
export function closeOffer(
  queryClient: QueryClient,
  jobId: string,
  response: ClosingResponse,
): void {
  closeMatchingOffers(queryClient, (offer) => offer.jobId === jobId, response);
}

/** Not by job: Android pauses timers in the background, so the job may have a newer offer by now. */
function expireOffer(queryClient: QueryClient, offerId: string): void {
  closeMatchingOffers(queryClient, (offer) => offer.id === offerId, 'expired');
}

export function watchOfferList(
  queryClient: QueryClient,
  listener: (offers: Offer[]) => void,
): Unsubscribe {
  return watchQueryData(queryClient, LIST_KEY, () =>
    listener(queryClient.getQueryData<Offer[]>(LIST_KEY) ?? []),
  );
}

/** The backend sends no event when an offer expires, so each offer is closed at its deadline. */
export function scheduleOfferExpiry(queryClient: QueryClient): Unsubscribe {
  let timers: ReturnType<typeof setTimeout>[] = [];
  const stopWatching = watchOfferList(queryClient, (offers) => {
    timers.forEach(clearTimeout);
    timers = offers.map(({ id, deadlineMs }) =>
      setTimeout(() => expireOffer(queryClient, id), deadlineMs - Date.now()),
    );
  });
  return () => {
    stopWatching();
    timers.forEach(clearTimeout);
  };
}

export function getOfferListQuery({ api, queryClient }: QueryContext): UseQueryOptions<Offer[]> {
  return {
    queryKey: LIST_KEY,
    async queryFn() {
      const { items } = await unwrapResult(api.GET('/api/offers'));
      return items.map((offer) => storeOfferDetail(queryClient, offer)).filter(isOfferPending);
    },
  };
}

export function getOfferQuery(
  { api, queryClient }: QueryContext,
  offerId: string,
): UseQueryOptions<Offer> {
  return {
    queryKey: [...DETAIL_KEY, offerId],
    // Socket events keep a cached offer current, and each reconnection invalidates it.
    staleTime: Infinity,
    async queryFn() {
      const request = api.GET('/api/offers/{id}', { params: { path: { id: offerId } } });
      return storeOffer(queryClient, await unwrapResult(request));
    },
  };
}
