import { buildOffer } from '@/dev/fakes/server/records';
import { advanceDeviceClock } from '@/dev/testing/deviceClock';

import { closeOffer, storeOffer } from './offerQueries';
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
