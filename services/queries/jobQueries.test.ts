import { changeJob } from '@/dev/fakes/server/jobRoutes';
import { buildJob } from '@/dev/fakes/server/records';

import { getCachedCurrentJob, storeJob } from './jobQueries';
import { createQueryClient } from './queryClient';

it('does not restore the street of a finished job from a delayed reply', () => {
  const queryClient = createQueryClient();
  const activeJob = buildJob();
  storeJob(queryClient, activeJob);
  storeJob(queryClient, changeJob({ ...activeJob }, { state: 'cancelled' }));

  storeJob(queryClient, activeJob);

  expect(getCachedCurrentJob(queryClient)).toMatchObject({ state: 'cancelled', addressFull: null });
});

it('keeps the active job current when a finished job is stored', () => {
  const queryClient = createQueryClient();
  const activeJob = storeJob(queryClient, buildJob());

  storeJob(queryClient, buildJob({ state: 'completed' }));

  expect(getCachedCurrentJob(queryClient)).toEqual(activeJob);
});
