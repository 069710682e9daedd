import { describe, expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import {
  createAcceptedJob,
  createCompletedJob,
  createOfferedJob,
  createOnlineWorker,
  getPositionNorthOfSite,
  SITE,
  type TestWorker,
} from '../support/factories.js';
import { customer } from '../support/server.js';

const ORIGIN = getPositionNorthOfSite(3000);

function requestRoute(scenario: { worker: TestWorker; job: { id: string } }, origin = ORIGIN) {
  return scenario.worker.client.post(`/api/jobs/${scenario.job.id}/route`, origin);
}

describe('POST /api/jobs/{id}/route', () => {
  it('returns a straight line to the site at 35 km/h without road data', async () => {
    const response = await requestRoute(await createAcceptedJob());

    expect(response.body).toEqual({
      routeType: 'straight',
      points: [ORIGIN, SITE],
      averageSpeedKmh: 35,
    });
  });

  it('gives no route before acceptance', async () => {
    const response = await requestRoute(await createOfferedJob());

    expect(response.body.code).toBe('not_found');
  });

  it("gives no route to another worker's job", async () => {
    const { job } = await createAcceptedJob();

    const response = await requestRoute({ worker: await createOnlineWorker(), job });

    expect(response.body.code).toBe('not_found');
  });

  it('gives no route to a completed job', async () => {
    const response = await requestRoute(await createCompletedJob());

    expect(response.body.code).toBe('invalid_transition');
  });

  it('gives no route to a cancelled job', async () => {
    const scenario = await createAcceptedJob();
    await requireSuccess(
      customer.post(`/api/customer/jobs/${scenario.job.id}/cancel`, { reason: 'Plans changed' }),
    );

    const response = await requestRoute(scenario);

    expect(response.body.code).toBe('invalid_transition');
  });

  it('rejects a latitude above 90', async () => {
    const response = await requestRoute(await createAcceptedJob(), { lat: 91, lng: 0 });

    expect(response.body.errors).toMatchObject([{ path: 'lat' }]);
  });
});
