import { ProblemError } from '../../core/errors.js';
import type { Coordinates, Route } from '../../core/geo.js';
import type { Runtime } from '../../core/runtime.js';
import { getWorkerJob } from '../jobs/jobQueries.service.js';

export async function planRouteToJob(
  runtime: Runtime,
  workerId: string,
  jobId: string,
  origin: Coordinates,
): Promise<Route> {
  // Reads the worker's view of the job, so a masked site has no route.
  const { lat, lng, state } = await getWorkerJob(runtime, workerId, jobId);
  if (lat === null || lng === null) {
    throw new ProblemError('invalid_transition', `Cannot plan a route while job.state is ${state}`);
  }
  return runtime.routePlanner.planRoute(origin, { lat, lng });
}
