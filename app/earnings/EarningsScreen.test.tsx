import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildEarnings } from '@/dev/fakes/server/records';
import type { ServerState } from '@/dev/fakes/server/serverState';
import { mockListLayout } from '@/dev/testing/listLayout';
import { buildEarningsJob, buildInvoicedJob } from '@/dev/testing/moneyFixtures';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';
import { formatIsoDate } from '@/utils/dateFormats';

beforeEach(mockListLayout);

async function launchOnEarnings(serverState: Partial<ServerState> = {}) {
  const phone = await launchTestApp(serverState);
  await pressControl('tab', 'Earnings');
  await screen.findByText('Average rating');
  await phone.waitUntilSynchronized();
  return phone;
}

describe('the summary', () => {
  it.each([
    ['the total', { total: 42_800 }, '$428.00'],
    ['the job count', { jobCount: 12 }, '12'],
    ['the average rating', { ratingAvg: 5 }, '5.0'],
    ['no number for an unrated worker', { ratingAvg: null }, 'None yet'],
  ])('shows %s', async (_figure, overrides, expectedText) => {
    await launchOnEarnings({ earnings: buildEarnings(overrides) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables Next in the current period', async () => {
    await launchOnEarnings();

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('requests the totals and the jobs of the previous day in the device’s time zone', async () => {
    const phone = await launchOnEarnings();
    await pressControl('radio', 'Day');
    await phone.waitUntilSynchronized();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await pressControl('button', 'Previous day');
    await phone.waitUntilSynchronized();

    const query = `period=day&date=${formatIsoDate(subDays(new Date(), 1))}&timeZone=America%2FNew_York`;
    expect(fetchSpy.mock.calls.map(([request]) => new Request(request).url)).toEqual([
      `${phone.server.url}/api/earnings?${query}`,
      `${phone.server.url}/api/earnings/jobs?${query}`,
    ]);
  });

  it('shows a payout that was paid while another tab had focus', async () => {
    const { server } = await launchOnEarnings();
    await pressControl('tab', 'Home');
    server.state.earnings = buildEarnings({ paidPayoutTotal: 3000 });

    await pressControl('tab', 'Earnings');

    expect(await screen.findByRole('button', { name: '$30.00' })).toHaveTextContent(/Paid payouts/);
  });

  it('shows the cached total after a relaunch without a signal', async () => {
    const phone = await launchOnEarnings({ earnings: buildEarnings({ total: 42_800 }) });
    phone.setSignal(false);
    await phone.launchApp();

    await pressControl('tab', 'Earnings');

    expect(await screen.findByText('$428.00')).toBeOnTheScreen();
  });

  it('shows no other period’s total while a period cannot be loaded', async () => {
    const phone = await launchOnEarnings({ earnings: buildEarnings({ total: 42_800 }) });
    phone.setSignal(false);

    await pressControl('button', 'Previous week');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('$428.00')).toBeNull();
  });
});

describe('the job list', () => {
  it('says when the period has no jobs', async () => {
    await launchOnEarnings();

    expect(await screen.findByText('No completed jobs')).toBeOnTheScreen();
  });

  it('offers Retry when only the jobs fail to load', async () => {
    const { server } = await launchOnEarnings();
    server.overrideRoute('GET /api/earnings/jobs', { status: 503, code: 'service_unavailable' });

    await pressControl('button', 'Previous week');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('removes Show more once it has loaded the last page', async () => {
    const earningsJobs = Array.from({ length: 60 }, () => buildEarningsJob(buildInvoicedJob()));
    await launchOnEarnings({ earningsJobs });

    await pressControl('button', 'Show more');

    await waitFor(() => expect(screen.queryByText('Show more')).not.toBeOnTheScreen());
  });
});

describe('the tax export', () => {
  const year = new Date().getFullYear();
  const today = formatIsoDate(new Date());

  async function exportRange(rangeLabel: string) {
    await pressControl('button', 'Export for taxes');
    await pressControl('radio', rangeLabel);
    await pressControl('button', 'Share CSV');
  }

  it.each([
    ['Today', `earnings-${today}-to-${today}.csv`],
    ['This year', `earnings-${year}-01-01-to-${year}-12-31.csv`],
    ['Last year', `earnings-${year - 1}-01-01-to-${year - 1}-12-31.csv`],
  ])('shares the backend’s CSV for "%s" with one byte order mark', async (rangeLabel, fileName) => {
    const earningsCsv = '\uFEFFDate,Area\n2026-11-06,渋谷区\n';
    const { services } = await launchOnEarnings({ earningsCsv });
    await pressControl('radio', 'Day');

    await exportRange(rangeLabel);

    await waitFor(() => expect(screen.queryByText('Share CSV')).not.toBeOnTheScreen());
    expect(services.fileSharing.sharedFiles).toEqual([{ fileName, content: earningsCsv }]);
  });

  it('says that it needs a connection', async () => {
    const phone = await launchOnEarnings();
    phone.setSignal(false);

    await exportRange('This year');

    expect(await screen.findByText('Connection needed to export earnings')).toBeOnTheScreen();
  });
});
