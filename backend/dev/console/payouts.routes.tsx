import { Hono } from 'hono';

import type { Payout } from '../../src/modules/payouts/payouts.validation.js';
import { ActionForm, StateBadge, Table } from './components.js';
import type { ConsoleEnv } from './consoleEnv.js';
import { formatMoney, formatTime } from './format.js';
import { getEmailByWorkerId } from './workerDirectory.js';

export const payoutRoutes = new Hono<ConsoleEnv>();

payoutRoutes.get('/payouts', async (context) => {
  const { backOffice } = context.env;
  const payouts = await backOffice.listItems<Payout>('/payouts');
  const emailByWorkerId = await getEmailByWorkerId(backOffice);
  return context.render(
    <>
      <h1>Payouts</h1>
      <section>
        <Table
          headings={['Worker', 'Invoices', 'Amount', 'State', 'Payment']}
          rows={payouts.map((payout) => [
            emailByWorkerId.get(payout.workerId),
            payout.invoiceIds.length,
            formatMoney(payout.amount, payout.currency),
            <StateBadge state={payout.state} />,
            payout.paidAt === null ? (
              <ActionForm action={`/payouts/${payout.id}/pay`} buttonLabel="Pay">
                {payout.invoiceIds.map((invoiceId) => (
                  <input type="hidden" name="invoiceIds" value={invoiceId} />
                ))}
              </ActionForm>
            ) : (
              formatTime(payout.paidAt)
            ),
          ])}
          emptyText="Complete a job to create a payout."
        />
      </section>
    </>,
  );
});

payoutRoutes.post('/payouts/:id/pay', async (context) => {
  const invoiceIds = (await context.req.formData()).getAll('invoiceIds');
  await context.env.backOffice.postJson(`/payouts/${context.req.param('id')}/pay`, { invoiceIds });
  return context.redirect('/payouts', 303);
});
