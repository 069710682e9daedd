import { screen, waitFor } from '@testing-library/react-native';

import { buildEarningsJob, buildInvoicedJob, buildPayout } from '@/dev/testing/moneyFixtures';
import {
  createTestPhone,
  launchTestApp,
  pressControl,
  type TestPhone,
} from '@/dev/testing/testPhone';
import type { InvoicedJob } from '@/utils/invoiceDetails';

function buildServerState({ job, invoice }: InvoicedJob) {
  return {
    jobs: [job],
    invoices: [invoice],
    earningsJobs: [buildEarningsJob({ job, invoice })],
    payouts: [buildPayout([invoice], { state: invoice.payoutState })],
  };
}

/** The paid payouts are the last query that a prefetch loads. */
async function waitForPrefetch(phone: TestPhone) {
  const { queryClient } = phone.getSession();
  await waitFor(() => {
    const state = queryClient.getQueryState(['payouts', 'paid']);
    expect(state?.dataUpdatedAt).toBeGreaterThan(0);
    expect(state?.isInvalidated).toBe(false);
  });
}

async function openInvoiceOffline(phone: TestPhone) {
  phone.setSignal(false);
  await phone.launchApp();
  await pressControl('tab', 'Earnings');
  await pressControl('button', /Electrical/);
}

it('shows a recent invoice offline although it was never opened', async () => {
  const phone = await launchTestApp(buildServerState(buildInvoicedJob()));
  await waitForPrefetch(phone);

  await openInvoiceOffline(phone);

  expect(await screen.findByText('$33.00')).toBeOnTheScreen();
});

it('shows the invoice of a job that the back office completed, offline', async () => {
  const invoicedJob = buildInvoicedJob({ state: 'in_progress' }, { businessName: 'Acme Services' });
  const phone = await launchTestApp({ jobs: [invoicedJob.job] });
  await waitForPrefetch(phone);
  Object.assign(phone.server.state, buildServerState(invoicedJob));
  phone.server.publishJob(invoicedJob.job, { state: 'completed' });
  await phone.waitUntilStored('Acme Services');

  await openInvoiceOffline(phone);

  expect(await screen.findByText('$33.00')).toBeOnTheScreen();
});

it('updates a cached invoice that has since been paid', async () => {
  const { job, invoice } = buildInvoicedJob();
  const phone = await launchTestApp(buildServerState({ job, invoice }));
  await waitForPrefetch(phone);
  Object.assign(
    phone.server.state,
    buildServerState({ job, invoice: { ...invoice, payoutState: 'paid' } }),
  );
  await phone.launchApp();
  await waitForPrefetch(phone);

  await openInvoiceOffline(phone);

  expect(await screen.findByText('Total minus tax · paid out')).toBeOnTheScreen();
});

it('downloads an unchanged invoice once across launches', async () => {
  const invoicedJob = buildInvoicedJob();
  const phone = await launchTestApp(buildServerState(invoicedJob));
  await waitForPrefetch(phone);

  await phone.launchApp();
  await waitForPrefetch(phone);

  expect(phone.server.getRequests(`GET /api/jobs/${invoicedJob.job.id}/invoice`)).toHaveLength(1);
});

it('repeats an interrupted prefetch on the next connection', async () => {
  const phone = await createTestPhone(buildServerState(buildInvoicedJob()));
  phone.server.overrideRoute('GET /api/payouts', 'stall');
  await phone.launchApp();
  await waitFor(() => expect(phone.server.getRequests('GET /api/payouts')).toHaveLength(1));
  phone.setSignal(false);
  await waitFor(() => expect(phone.getSession().queryClient.isFetching()).toBe(0));
  phone.server.overrideRoute('GET /api/payouts', null);

  phone.setSignal(true);
  await waitForPrefetch(phone);

  await openInvoiceOffline(phone);
  expect(await screen.findByText('$33.00')).toBeOnTheScreen();
});
