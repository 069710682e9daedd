import { screen, waitFor } from '@testing-library/react-native';

import { buildMessage, getTimestamp, STREET } from '@/dev/fakes/server/records';
import { buildEarningsJob, buildInvoicedJob } from '@/dev/testing/moneyFixtures';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';

async function openInvoice() {
  await pressControl('tab', 'Earnings');
  await pressControl('button', /Electrical/);
  await screen.findByText('You earn');
}

async function launchOnInvoice(invoicedJob = buildInvoicedJob()) {
  const phone = await launchTestApp({
    jobs: [invoicedJob.job],
    invoices: [invoicedJob.invoice],
    earningsJobs: [buildEarningsJob(invoicedJob)],
  });
  await openInvoice();
  await phone.waitUntilSynchronized();
  return phone;
}

it('lists the earned amount, the line items, the subtotal, the tax and the total', async () => {
  await launchOnInvoice();

  const amounts = screen.getAllByText(/\$/).map(({ props }) => props.children);

  expect(amounts).toEqual([
    '$30.00',
    '$5.00',
    '75 min at $20.00/h',
    '$25.00',
    '$30.00',
    '$3.00',
    '$33.00',
  ]);
});

it('explains why 70 worked minutes were billed as 75', async () => {
  await launchOnInvoice();

  expect(screen.getByText(/· 70 min$/)).toBeOnTheScreen();
  expect(screen.getByText('Rounded up to the next 15 min')).toBeOnTheScreen();
});

it.each([
  ['JPY', '¥3,300'],
  ['USD', '$33.00'],
  ['KWD', 'KWD 3.300'],
])('shows a total of 3300 in %s as %s', async (currency, expectedTotal) => {
  await launchOnInvoice(buildInvoicedJob({ currency }, { currency, total: 3300 }));

  expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
});

it('omits the street even when the job still holds it', async () => {
  await launchOnInvoice(buildInvoicedJob({ addressFull: STREET }));

  expect(screen.queryByText(STREET, { exact: false })).toBeNull();
});

it('shows a payment made since the invoice was last open', async () => {
  const { job, invoice } = buildInvoicedJob();
  const { server } = await launchOnInvoice({ job, invoice });
  await pressControl('button', 'Close');
  server.state.invoices = [{ ...invoice, payoutState: 'paid' }];

  await openInvoice();

  expect(await screen.findByText('Total minus tax · paid out')).toBeOnTheScreen();
});

it('shows a rating given since the invoice was last open', async () => {
  const { job, invoice } = buildInvoicedJob();
  const { server } = await launchOnInvoice({ job, invoice });
  await pressControl('button', 'Close');
  const rating = {
    id: 'rating-1',
    jobId: job.id,
    stars: 4,
    comment: 'Tidy work',
    createdAt: getTimestamp(),
  };
  server.state.jobs = [{ ...job, rating }];

  await openInvoice();

  expect(await screen.findByRole('img', { name: '4 out of 5 stars' })).toBeOnTheScreen();
  expect(screen.getByText('Tidy work')).toBeOnTheScreen();
});

it('opens the job’s chat from the button that counts unread messages', async () => {
  const { job, invoice } = buildInvoicedJob({ unreadMessageCount: 1 });
  const phone = await launchOnInvoice({ job, invoice });
  phone.server.state.messages = [buildMessage({ jobId: job.id, body: 'You left your ladder' })];

  await pressControl('button', 'Chat, 1 new');

  expect(await screen.findByText('You left your ladder')).toBeOnTheScreen();
});

it('shares a PDF named after the invoice number', async () => {
  const { services } = await launchOnInvoice(buildInvoicedJob({}, { number: 'INV-2027-000007' }));

  await pressControl('button', 'Share PDF');

  await waitFor(() =>
    expect(services.fileSharing.sharedFiles).toEqual([
      { fileName: 'INV-2027-000007.pdf', content: expect.stringContaining('$33.00') },
    ]),
  );
});

it('tells the worker when the PDF cannot be shared', async () => {
  const { services } = await launchOnInvoice();
  jest.spyOn(services.fileSharing, 'sharePdf').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('button', 'Share PDF');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('shows the cached invoice after a relaunch without a signal', async () => {
  const phone = await launchOnInvoice();
  phone.setSignal(false);
  await phone.launchApp();

  await openInvoice();

  expect(screen.getByText('$33.00')).toBeOnTheScreen();
});

it('loads the invoice and its job with one Retry', async () => {
  const { job, invoice } = buildInvoicedJob();
  const phone = await launchTestApp({ earningsJobs: [buildEarningsJob({ job, invoice })] });
  await pressControl('tab', 'Earnings');
  await pressControl('button', /Electrical/);
  await phone.waitUntilSynchronized();
  Object.assign(phone.server.state, { jobs: [job], invoices: [invoice] });

  await pressControl('button', 'Retry');

  expect(await screen.findByText('You earn')).toBeOnTheScreen();
});
