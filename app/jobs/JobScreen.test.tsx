import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as activeJobViewModule from '@/components/jobs/ActiveJobView';
import { buildInvoice, buildJob, buildTicket, getTimestamp } from '@/dev/fakes/server/records';
import { buildRunningJob } from '@/dev/testing/jobFixtures';
import { openJob } from '@/dev/testing/jobScreens';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';
import * as paidTimeModule from '@/utils/paidTime';

async function cancelJob(reason: string) {
  await pressControl('button', 'Cancel job');
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  await pressControl('button', 'Cancel this job');
}

it('shows an empty state without a job', async () => {
  await launchTestApp();

  await pressControl('tab', 'Job');

  expect(await screen.findByText('No active job')).toBeVisible();
});

describe('before the start', () => {
  it.each([
    '418 Page Road, Lawnton',
    'Two kitchen outlets stopped working.',
    'Bring a voltage tester',
  ])('shows the detail "%s"', async (text) => {
    await openJob(buildJob());

    expect(await screen.findByText(text)).toBeVisible();
  });

  it('counts unread messages on Chat', async () => {
    await openJob(buildJob({ unreadMessageCount: 2 }));

    expect(await screen.findByRole('button', { name: 'Chat, 2 new' })).toBeVisible();
  });

  it('sends en_route when Navigate opens the route', async () => {
    const job = buildJob();
    await openJob(job);

    await pressControl('button', 'Navigate');
    await screen.findByRole('heading', { name: 'En route to Tessa' });

    await waitFor(() => expect(job.state).toBe('en_route'));
  });

  it('shows progress on Navigate until the step is stored', async () => {
    const phone = await openJob(buildJob());
    const { statusOutbox } = phone.getSession();
    jest.spyOn(statusOutbox, 'enqueue').mockReturnValue(new Promise(() => undefined));

    await pressControl('button', 'Navigate');

    expect(await screen.findByRole('button', { name: 'Navigate', busy: true })).toBeVisible();
  });

  it('marks a queued step as pending', async () => {
    const phone = await openJob(buildJob());
    phone.setSignal(false);

    await pressControl('button', 'Navigate');
    await pressControl('button', 'Back');

    expect(await screen.findByText('Pending')).toBeVisible();
  });

  it('opens a site issue ticket from Report site issue', async () => {
    await openJob(buildJob());

    await pressControl('button', 'Report site issue');

    expect(await screen.findByRole('radio', { name: 'Site issue' })).toBeChecked();
  });
});

describe('cancelling', () => {
  it('sends the trimmed reason', async () => {
    const job = buildJob();
    await openJob(job);

    await cancelJob('  Flat tyre ');

    await waitFor(() =>
      expect(job).toMatchObject({ state: 'cancelled', cancelReason: 'Flat tyre' }),
    );
  });

  it('requires a reason', async () => {
    await openJob(buildJob());

    await cancelJob('   ');

    expect(await screen.findByText('Choose a reason or write your own.')).toBeVisible();
  });

  it('refuses a reason of more than 500 characters', async () => {
    await openJob(buildJob());

    await cancelJob('x'.repeat(501));

    expect(await screen.findByText('Keep the reason to 500 characters or fewer.')).toBeVisible();
  });

  it('keeps a queued cancellation on the tab until it is sent', async () => {
    const phone = await openJob(buildJob());
    phone.setSignal(false);
    await cancelJob('Flat tyre');

    await pressControl('button', 'Back to Home');
    await pressControl('tab', 'Job');

    expect(await screen.findByText('You cancelled this job')).toBeVisible();
  });

  it('is not offered once the job is in progress', async () => {
    await openJob(buildRunningJob(5));
    await screen.findByRole('progressbar', { name: 'Step 4 of 5: In progress' });

    expect(screen.queryByRole('button', { name: 'Cancel job' })).toBeNull();
  });
});

describe('in progress', () => {
  it('shows the subtotal of the current billing tier', async () => {
    const billingTiers = [
      { afterMinutes: 0, subtotal: 2500 },
      { afterMinutes: 60, subtotal: 3000 },
      { afterMinutes: 75, subtotal: 3500 },
    ];

    await openJob(buildRunningJob(70, { billingTiers, maxBillableMinutes: 90 }));

    expect(await screen.findByText('$30.00')).toBeVisible();
  });

  it.each([-5, 5])(
    'shows the true elapsed time when the server clock differs by %d min',
    async (offsetMinutes) => {
      await openJob(
        buildRunningJob(20 - offsetMinutes, {
          serverTime: getTimestamp(offsetMinutes * 60_000 + 5000),
        }),
      );

      expect(await screen.findByText('20 min')).toBeVisible();
    },
  );

  it('warns within 15 min of the limit', async () => {
    await openJob(buildRunningJob(48.1));

    expect(await screen.findByText('Paid time ends in 12 min')).toBeVisible();
  });

  it('says that time past the limit is unpaid', async () => {
    await openJob(buildRunningJob(61));

    expect(await screen.findByText(/Further time is unpaid/)).toBeVisible();
  });

  it('re-renders only the paid-time card on a tick', async () => {
    const viewSpy = jest.spyOn(activeJobViewModule, 'ActiveJobView');
    const paidTimeSpy = jest.spyOn(paidTimeModule, 'getPaidTime');
    await openJob(buildRunningJob(5));
    await screen.findByText('Elapsed');
    async function waitForTick() {
      paidTimeSpy.mockClear();
      await waitFor(() => expect(paidTimeSpy).toHaveBeenCalled());
    }
    await waitForTick();
    const renderCount = viewSpy.mock.calls.length;

    await waitForTick();

    expect(renderCount).toBeGreaterThan(0);
    expect(viewSpy).toHaveBeenCalledTimes(renderCount);
  });

  it('schedules the paid-time reminder although the Job tab was never opened', async () => {
    const phone = await launchTestApp({ jobs: [buildRunningJob(5)] });

    const titles = phone.services.notifications.getScheduled().map(({ alert }) => alert.title);

    expect(titles).toContain('Paid time ends in 15 min');
  });
});

describe('when locked', () => {
  it('links to the ticket', async () => {
    const ticket = buildTicket({ description: 'Five wrong end codes' });
    const phone = await openJob(
      buildRunningJob(5, { lockedAt: getTimestamp(), lockTicketId: ticket.id }),
    );
    phone.server.state.tickets.push(ticket);

    await pressControl('button', 'View ticket');

    expect(await screen.findByText('Five wrong end codes')).toBeVisible();
  });

  it("shows the back office's reason for an unlock", async () => {
    const job = buildRunningJob(5, { lockedAt: getTimestamp() });
    const phone = await openJob(job);

    phone.server.publishJob(job, { lockedAt: null, backOfficeReason: 'New code issued' });

    expect(await screen.findByText('New code issued')).toBeVisible();
  });
});

describe('once ended', () => {
  it.each([
    ['customer', 'Tessa cancelled this job'],
    ['back_office', 'Support cancelled this job'],
  ] as const)('names the %s as the one who cancelled', async (cancelledBy, expectedTitle) => {
    const job = buildJob();
    const phone = await openJob(job);

    phone.server.publishJob(job, { state: 'cancelled', cancelledBy, cancelReason: 'Fixed it' });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it("shows the back office's reason for completing the job", async () => {
    const job = buildRunningJob(5);
    const phone = await openJob(job);

    phone.server.publishJob(job, { state: 'completed', backOfficeReason: 'Confirmed by phone' });

    expect(await screen.findByText('Confirmed by phone')).toBeVisible();
  });

  it('opens the invoice of a completed job', async () => {
    const job = buildRunningJob(5);
    const phone = await openJob(job);
    phone.server.state.invoices.push(buildInvoice({ jobId: job.id }));
    phone.server.publishJob(job, { state: 'completed' });

    await pressControl('button', 'View invoice');

    expect(await screen.findByText('INV-2027-000142')).toBeVisible();
  });

  it('clears the job when it is dismissed', async () => {
    const job = buildJob();
    const phone = await openJob(job);
    phone.server.publishJob(job, { state: 'cancelled', cancelledBy: 'customer' });

    await pressControl('button', 'Back to Home');
    await pressControl('tab', 'Job');

    expect(await screen.findByText('No active job')).toBeVisible();
  });
});
