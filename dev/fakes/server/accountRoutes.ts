import { Hono } from 'hono';

import type { Session } from '@/types/models';

import { getTimestamp } from './records';
import { getPage, type ServerState } from './serverState';

export function createAccountRoutes(state: ServerState): Hono {
  function removeDateOverride(date: string): void {
    state.availability.dates = state.availability.dates.filter(
      (override) => override.date !== date,
    );
  }

  return new Hono()
    .get('/health', (context) => context.json({ serverTime: getTimestamp() }))
    .post('/auth/codes', (context) => context.body(null, 204))
    .post('/auth/sessions', (context) =>
      context.json({ token: state.token, worker: state.worker } satisfies Session, 201),
    )
    .delete('/auth/sessions/current', (context) => context.body(null, 204))
    .get('/me', (context) => context.json(state.worker))
    .patch('/me', async (context) => {
      Object.assign(state.worker, await context.req.json(), { isProfileComplete: true });
      return context.json(state.worker);
    })
    .delete('/me', (context) => context.body(null, 204))
    .put('/me/status', async (context) =>
      context.json(Object.assign(state.worker, await context.req.json())),
    )
    .put('/me/location', (context) => context.body(null, 204))
    .put('/me/push-token', (context) => context.body(null, 204))
    .get('/categories', (context) => context.json(getPage(context, state.categories)))
    .get('/availability', (context) => context.json(state.availability))
    .put('/availability/weekdays', async (context) =>
      context.json(Object.assign(state.availability, await context.req.json())),
    )
    .put('/availability/dates/:date', async (context) => {
      const override = { ...(await context.req.json()), date: context.req.param('date') };
      removeDateOverride(override.date);
      state.availability.dates.push(override);
      return context.json(override);
    })
    .delete('/availability/dates/:date', (context) => {
      removeDateOverride(context.req.param('date'));
      return context.body(null, 204);
    });
}
