import { Hono } from 'hono';

import { getPage, requireRecord, type ServerState } from './serverState';

export function createMoneyRoutes(state: ServerState): Hono {
  return new Hono()
    .get('/jobs/:id/invoice', (context) =>
      context.json(
        requireRecord(state.invoices.find(({ jobId }) => jobId === context.req.param('id'))),
      ),
    )
    .get('/earnings', (context) => context.json(state.earnings))
    .get('/earnings/jobs', (context) => context.json(getPage(context, state.earningsJobs)))
    .get('/earnings/export', (context) => context.text(state.earningsCsv))
    .get('/payouts', (context) => {
      const filter = context.req.query('state');
      const payouts = state.payouts.filter(
        (payout) => filter === undefined || filter === payout.state,
      );
      return context.json(getPage(context, payouts));
    });
}
