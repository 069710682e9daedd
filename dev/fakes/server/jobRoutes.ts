import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import type { ApiSchemas, Extension, JobTransition, Route } from '@/types/models';
import { isJobActive } from '@/utils/jobState';

import { buildJob, getTimestamp, SITE } from './records';
import { getPage, getRecordById, requireRecord, type ServerState } from './serverState';

type ServerJob = ApiSchemas['Job'];

const EXTENSION_TTL_MS = 600_000;

/** Changes `job` as the backend would publish it: with a new version, and masked once finished. */
export function changeJob(job: ServerJob, changes: Partial<ServerJob>): ServerJob {
  Object.assign(job, { version: job.version + 1, serverTime: getTimestamp() }, changes);
  return isJobActive(job) ? job : Object.assign(job, { addressFull: null, lat: null, lng: null });
}

export function createJobRoutes(state: ServerState): Hono {
  return new Hono()
    .get('/offers', (context) =>
      context.json(
        getPage(
          context,
          state.offers.filter((offer) => offer.response === 'pending'),
        ),
      ),
    )
    .get('/offers/:id', (context) => context.json(getRecordById(context, state.offers)))
    .post('/offers/:id/decline', (context) =>
      context.json(Object.assign(getRecordById(context, state.offers), { response: 'declined' })),
    )
    .post('/offers/:id/accept', (context) => {
      const offer = getRecordById(context, state.offers);
      const job = buildJob({ id: offer.jobId });
      offer.response = 'accepted';
      state.worker.status = 'busy';
      state.jobs.unshift(job);
      return context.json(job);
    })
    .get('/jobs', (context) => {
      const filter = context.req.query('state');
      const jobs = state.jobs.filter(
        (job) => filter === undefined || filter === (isJobActive(job) ? 'active' : job.state),
      );
      return context.json(getPage(context, jobs));
    })
    .get('/jobs/:id', (context) => context.json(getRecordById(context, state.jobs)))
    .post('/jobs/:id/transitions', async (context) => {
      const transition = await context.req.json<JobTransition>();
      const changesByState = {
        en_route: {},
        arrived: { arrivedAt: transition.occurredAt ?? getTimestamp() },
        cancelled: { cancelledBy: 'worker', cancelReason: transition.reason ?? null },
      } as const;
      const changes = { state: transition.state, ...changesByState[transition.state] };
      return context.json(changeJob(getRecordById(context, state.jobs), changes));
    })
    .post('/jobs/:id/otp', async (context) => {
      const { otpType } = await context.req.json();
      const changes: Partial<ServerJob> =
        otpType === 'start'
          ? { state: 'in_progress', startedAt: getTimestamp() }
          : { state: 'completed', endedAt: getTimestamp() };
      return context.json(changeJob(getRecordById(context, state.jobs), changes));
    })
    .post('/jobs/:id/route', async (context) => {
      const straightRoute: Route = {
        routeType: 'straight',
        points: [await context.req.json(), SITE],
        averageSpeedKmh: 35,
      };
      return context.json(state.route ?? straightRoute);
    })
    .post('/jobs/:id/extensions', async (context) => {
      const job = getRecordById(context, state.jobs);
      const { minutes } = await context.req.json();
      const { charge } = requireRecord(
        job.extensionOptions.find((option) => option.minutes === minutes),
      );
      const extension: Extension = {
        id: randomUUID(),
        jobId: job.id,
        minutes,
        charge,
        state: 'pending',
        createdAt: getTimestamp(),
        expiresAt: getTimestamp(EXTENSION_TTL_MS),
      };
      changeJob(job, { extensions: [extension, ...job.extensions] });
      return context.json(extension, 201);
    })
    .get('/jobs/:id/messages', (context) => {
      const messages = state.messages.filter(({ jobId }) => jobId === context.req.param('id'));
      return context.json(getPage(context, messages));
    })
    .post('/jobs/:id/messages/read', (context) => {
      getRecordById(context, state.jobs).unreadMessageCount = 0;
      return context.body(null, 204);
    });
}
