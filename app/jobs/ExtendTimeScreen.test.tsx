import { screen } from '@testing-library/react-native';

import { getTimestamp } from '@/dev/fakes/server/records';
import { buildRunningJob } from '@/dev/testing/jobFixtures';
import { openJob } from '@/dev/testing/jobScreens';
import { dropNextReply } from '@/dev/testing/replyInterception';
import { pressControl } from '@/dev/testing/testPhone';

async function openExtendTime(job = buildRunningJob(10)) {
  const phone = await openJob(job);
  await pressControl('button', 'Extend time');
  await phone.waitUntilSynchronized();
  return { job, phone };
}

async function requestExtension(minutes: number) {
  await pressControl('radio', new RegExp(`^${minutes} min`));
  await pressControl('button', `Request ${minutes} more minutes`);
  await screen.findByText('Pending');
}

it('previews the earnings of the selected option', async () => {
  await openExtendTime();

  await pressControl('radio', '60 min, +$20.00');

  expect(await screen.findByText('$45.00')).toBeVisible();
});

it('requests the selected minutes', async () => {
  const { job } = await openExtendTime();

  await requestExtension(15);

  expect(job.extensions).toMatchObject([{ minutes: 15 }]);
});

it('counts down to the automatic rejection on server time', async () => {
  const { job, phone } = await openExtendTime();
  await requestExtension(30);

  phone.server.publishJob(job, { serverTime: getTimestamp(5 * 60_000) });

  expect(await screen.findByText(/^4 min \d+ s$/)).toBeVisible();
});

it('claims no result when the countdown ends before the decision arrives', async () => {
  const { job, phone } = await openExtendTime();
  await requestExtension(30);

  phone.server.publishJob(job, { serverTime: getTimestamp(11 * 60_000) });

  expect(await screen.findByText(/Waiting for the result/)).toBeVisible();
});

it('offers no second request while one is pending', async () => {
  await openExtendTime();

  await requestExtension(30);

  expect(screen.queryByRole('button', { name: /^Request/ })).toBeNull();
});

it('shows the new limit when the customer approves', async () => {
  const { job, phone } = await openExtendTime();
  await requestExtension(30);

  phone.server.publishJob(job, {
    extensions: [{ ...job.extensions[0], state: 'approved' }],
    maxBillableMinutes: 90,
  });

  await screen.findByText('Approved');
  expect(screen.getByText('Your paid-time limit is now 90 min.')).toBeVisible();
});

it('allows a new request after a rejection', async () => {
  const { job, phone } = await openExtendTime();
  await requestExtension(30);
  phone.server.publishJob(job, { extensions: [{ ...job.extensions[0], state: 'rejected' }] });
  await screen.findByText('Rejected');

  await requestExtension(15);

  expect(screen.getByText(/^15 min · sent/)).toBeVisible();
});

it('refuses a request without a connection', async () => {
  const { phone } = await openExtendTime();
  phone.setSignal(false);

  await pressControl('button', 'Request 30 more minutes');

  expect(await screen.findByText('Connection needed to request more time')).toBeVisible();
});

it('shows no error for an approved request whose reply was lost', async () => {
  const { job, phone } = await openExtendTime();
  dropNextReply(`POST /api/jobs/${job.id}/extensions`);
  await requestExtension(30);

  phone.server.publishJob(job, { extensions: [{ ...job.extensions[0], state: 'approved' }] });

  await screen.findByText('Approved');
  expect(screen.queryByText('Connection needed to request more time')).not.toBeOnTheScreen();
});

it('explains a job that has no extension options', async () => {
  await openExtendTime(buildRunningJob(10, { extensionOptions: [] }));

  expect(screen.getByText('No more time to add')).toBeVisible();
});

it('shows a lock as it happens', async () => {
  const { job, phone } = await openExtendTime();

  phone.server.publishJob(job, { lockedAt: getTimestamp() });

  expect(await screen.findByText('Job locked')).toBeVisible();
});

it('returns to the Job tab when the back office completes the job', async () => {
  const { job, phone } = await openExtendTime();

  phone.server.publishJob(job, { state: 'completed', backOfficeReason: 'Confirmed by phone' });

  expect(await screen.findByText('Support completed this job')).toBeVisible();
});
