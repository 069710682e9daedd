import { buildOffer } from '@/dev/fakes/server/records';
import { advanceDeviceClock } from '@/dev/testing/deviceClock';

import { closeOffer, scheduleOfferExpiry, storeOffer, watchOfferList } from './offerQueries';
import { createQueryClient } from './queryClient';

describe('a delayed reply', () => {
  it('does not reopen a taken offer', () => {
    const queryClient = createQueryClient();
    const offer = buildOffer();
    storeOffer(queryClient, offer);
    closeOffer(queryClient, offer.jobId, 'taken');

    expect(storeOffer(queryClient, offer).response).toBe('taken');
  });

  it('does not lengthen the countdown', () => {
    const queryClient = createQueryClient();
    const offer = buildOffer();
    const { deadlineMs } = storeOffer(queryClient, offer);
    advanceDeviceClock(10_000);

    expect(storeOffer(queryClient, offer).deadlineMs).toBe(deadlineMs);
  });
});

// Android pauses timers in the background, while the socket still delivers offers.
describe('an expiry timer that fires after the same job was offered again', () => {
  function expireFirstOffer() {
    const queryClient = createQueryClient();
    const onListChange = jest.fn();
    scheduleOfferExpiry(queryClient);
    watchOfferList(queryClient, onListChange);
    const firstOffer = storeOffer(queryClient, buildOffer({ expiresInMs: 0 }));
    const secondOffer = storeOffer(queryClient, buildOffer({ jobId: firstOffer.jobId }));
    jest.advanceTimersByTime(1);
    return { queryClient, onListChange, firstOffer, secondOffer };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('closes the first offer', () => {
    const { queryClient, firstOffer } = expireFirstOffer();

    expect(storeOffer(queryClient, firstOffer).response).toBe('expired');
  });

  it('leaves the second offer pending', () => {
    const { queryClient, secondOffer } = expireFirstOffer();

    expect(storeOffer(queryClient, secondOffer).response).toBe('pending');
  });

  it('leaves only the second offer in the list', () => {
    const { onListChange, secondOffer } = expireFirstOffer();

    expect(onListChange).toHaveBeenLastCalledWith([secondOffer]);
  });
});
