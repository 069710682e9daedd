import { screen } from '@testing-library/react-native';

import { buildInvoice } from '@/dev/fakes/server/records';
import type { ServerState } from '@/dev/fakes/server/serverState';
import { mockListLayout } from '@/dev/testing/listLayout';
import { buildInvoicedJob, buildPayout } from '@/dev/testing/moneyFixtures';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';

beforeEach(mockListLayout);

async function launchOnPendingPayouts(serverState: Partial<ServerState>) {
  const phone = await launchTestApp(serverState);
  await pressControl('tab', 'Earnings');
  await pressControl('button', /Pending payouts/);
  await phone.waitUntilSynchronized();
  return phone;
}

function buildOnePayoutState() {
  const { job, invoice } = buildInvoicedJob();
  return { jobs: [job], invoices: [invoice], payouts: [buildPayout([invoice])] };
}

it('lists a payout’s amount, then its invoices’ amounts newest first', async () => {
  const invoices = [buildInvoice({ subtotal: 2500 }), buildInvoice({ subtotal: 3000 })];
  await launchOnPendingPayouts({ payouts: [buildPayout(invoices)] });

  await screen.findByText('$25.00');
  const amounts = screen.getAllByText(/^\$/);

  expect(amounts.map(({ props }) => props.children)).toEqual(['$55.00', '$30.00', '$25.00']);
});

it('shows a paid payout with its date under Paid', async () => {
  const payout = buildPayout([buildInvoice()], { state: 'paid', paidAt: '2026-11-09T15:00:00Z' });
  await launchOnPendingPayouts({ payouts: [payout] });

  await pressControl('radio', 'Paid');

  expect(await screen.findByText('Paid Nov 9, 2026')).toBeOnTheScreen();
});

it('renders only the first rows of a payout with 5,000 invoices', async () => {
  const invoices = Array.from({ length: 5000 }, () => buildInvoice());
  await launchOnPendingPayouts({ payouts: [buildPayout(invoices)] });

  const rows = await screen.findAllByText(/^INV-/);

  expect(rows.length).toBeLessThan(100);
});

it('opens an invoice from its row', async () => {
  await launchOnPendingPayouts(buildOnePayoutState());

  await pressControl('button', /^INV-/);

  expect(await screen.findByText('You earn')).toBeOnTheScreen();
});

it('refetches the payouts on return from an invoice', async () => {
  const { server } = await launchOnPendingPayouts(buildOnePayoutState());
  await pressControl('button', /^INV-/);
  await screen.findByText('You earn');
  server.state.payouts = [];

  await pressControl('button', 'Close');

  expect(await screen.findByText('Nothing pending')).toBeOnTheScreen();
});
