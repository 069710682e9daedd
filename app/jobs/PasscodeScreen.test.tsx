import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeJob } from '@/dev/fakes/server/jobRoutes';
import { buildInvoice, buildJob, getTimestamp, SITE } from '@/dev/fakes/server/records';
import { buildRunningJob } from '@/dev/testing/jobFixtures';
import { openJob, openMap } from '@/dev/testing/jobScreens';
import { dropNextReply } from '@/dev/testing/replyInterception';
import { pressControl } from '@/dev/testing/testPhone';

const WRONG_CODE_REFUSAL = { status: 422, code: 'otp_incorrect', attemptsRemaining: 4 } as const;

async function openCodeEntry(otpType: 'start' | 'end') {
  const job =
    otpType === 'start'
      ? buildJob({ state: 'arrived', arrivedAt: getTimestamp() })
      : buildRunningJob(30);
  const phone = await openJob(job);
  phone.server.state.invoices.push(buildInvoice({ jobId: job.id }));
  await pressControl('button', `Enter ${otpType} code`);
  await screen.findByText('5 attempts remaining');
  await phone.waitUntilSynchronized();
  return { job, phone, otpRoute: `POST /api/jobs/${job.id}/otp` };
}

function getCodeField() {
  return screen.getByLabelText(/^(Start|End) code$/);
}

async function submitCode(code = '4827') {
  fireEvent.changeText(getCodeField(), code);
  await pressControl('button', /^(Start|Complete) job$/);
}

function findInProgressStep() {
  return screen.findByRole('progressbar', { name: 'Step 4 of 5: In progress' });
}

it('returns to the running job after the start code', async () => {
  await openCodeEntry('start');

  await submitCode();

  expect(await findInProgressStep()).toBeVisible();
});

it('opens the invoice after the end code', async () => {
  await openCodeEntry('end');

  await submitCode();

  expect(await screen.findByText('INV-2027-000142')).toBeVisible();
});

it('returns to the Job tab when the invoice is closed', async () => {
  await openCodeEntry('end');
  await submitCode();

  await pressControl('button', 'Close');

  expect(await screen.findByText('You completed this job')).toBeVisible();
});

it('cleans a pasted code and keeps its leading zero', async () => {
  const { phone, otpRoute } = await openCodeEntry('start');

  await submitCode(' 01 23');
  await findInProgressStep();

  expect(phone.server.getRequests(otpRoute)).toEqual([{ otpType: 'start', code: '0123' }]);
});

it('disables the button for an incomplete code', async () => {
  await openCodeEntry('start');

  fireEvent.changeText(getCodeField(), '482');

  expect(await screen.findByRole('button', { name: 'Start job' })).toBeDisabled();
});

it('submits only a complete code with the return key', async () => {
  const { phone, otpRoute } = await openCodeEntry('start');

  for (const code of ['482', '4827']) {
    fireEvent.changeText(getCodeField(), code);
    fireEvent(getCodeField(), 'submitEditing');
  }
  await findInProgressStep();

  expect(phone.server.getRequests(otpRoute)).toEqual([{ otpType: 'start', code: '4827' }]);
});

it('opens the invoice when the reply to a correct end code is lost', async () => {
  const { otpRoute } = await openCodeEntry('end');
  dropNextReply(otpRoute);

  await submitCode();

  expect(await screen.findByText('INV-2027-000142')).toBeVisible();
});

it('shows the attempts remaining after a wrong code', async () => {
  const { phone, otpRoute } = await openCodeEntry('start');
  phone.server.overrideRoute(otpRoute, WRONG_CODE_REFUSAL);

  await submitCode();

  expect(await screen.findByText('4 attempts remaining')).toBeVisible();
});

it('spends one attempt on a double tap', async () => {
  const { phone, otpRoute } = await openCodeEntry('start');
  phone.server.overrideRoute(otpRoute, WRONG_CODE_REFUSAL);
  fireEvent.changeText(getCodeField(), '4827');
  const submitButton = screen.getByRole('button', { name: 'Start job' });

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await waitFor(() => expect(getCodeField()).toHaveDisplayValue(''));

  expect(phone.server.getRequests(otpRoute)).toHaveLength(1);
});

it('keeps the digits of a code that is refused without a connection', async () => {
  const { phone } = await openCodeEntry('start');
  phone.setSignal(false);

  await submitCode('4827');

  await screen.findByText('Connection needed to verify code');
  expect(getCodeField()).toHaveDisplayValue('4827');
});

it('does not send a refused code when the connection returns', async () => {
  const { phone, otpRoute } = await openCodeEntry('start');
  phone.setSignal(false);
  await submitCode();
  await screen.findByText('Connection needed to verify code');

  phone.setSignal(true);
  await phone.waitUntilSynchronized();

  expect(phone.server.getRequests(otpRoute)).toEqual([]);
});

it('sends no code while a queued arrival cannot be sent', async () => {
  const job = buildJob({ state: 'en_route' });
  const phone = await openJob(job, SITE);
  phone.server.overrideRoute(`POST /api/jobs/${job.id}/transitions`, {
    status: 503,
    code: 'service_unavailable',
  });
  await openMap();
  await pressControl('button', 'Arrived');
  await pressControl('button', 'Enter start code');

  await submitCode();
  await screen.findByText(/having trouble/);

  expect(phone.server.getRequests(`POST /api/jobs/${job.id}/otp`)).toEqual([]);
});

it('shows the lock after the fifth wrong code, without a socket event', async () => {
  const { job, phone, otpRoute } = await openCodeEntry('start');
  changeJob(job, { lockedAt: getTimestamp(), lockTicketId: 'ticket-1', attemptsRemaining: 0 });
  phone.server.overrideRoute(otpRoute, { status: 423, code: 'job_locked', attemptsRemaining: 0 });

  await submitCode();

  expect(await screen.findByRole('button', { name: 'View ticket' })).toBeVisible();
});

it('accepts a code again once the job is unlocked', async () => {
  const { job, phone } = await openCodeEntry('start');
  phone.server.publishJob(job, { lockedAt: getTimestamp(), attemptsRemaining: 0 });
  await screen.findByText('Job locked');
  phone.server.publishJob(job, {
    lockedAt: null,
    attemptsRemaining: 5,
    backOfficeReason: 'New code issued',
  });
  await screen.findByText('New code issued');

  await submitCode();

  expect(await findInProgressStep()).toBeVisible();
});

it('shows the reason when the back office completes the job', async () => {
  const { job, phone } = await openCodeEntry('end');

  phone.server.publishJob(job, { state: 'completed', backOfficeReason: 'Confirmed by phone' });

  expect(await screen.findByText('Confirmed by phone')).toBeVisible();
});

it('returns to the Job tab when the customer cancels', async () => {
  const { job, phone } = await openCodeEntry('start');

  phone.server.publishJob(job, { state: 'cancelled', cancelledBy: 'customer' });

  expect(await screen.findByText('Tessa cancelled this job')).toBeVisible();
});

it('prefills a ticket when the customer cannot give the code', async () => {
  await openCodeEntry('end');

  await pressControl('button', 'Customer can’t give the code');

  expect(await screen.findByDisplayValue(/can’t give me the end code/)).toBeVisible();
});

it('leaves a ticket form open when the job ends underneath it', async () => {
  const { job, phone } = await openCodeEntry('start');
  await pressControl('button', 'Customer can’t give the code');

  phone.server.publishJob(job, { state: 'cancelled', cancelledBy: 'customer' });
  await screen.findByText('Tessa cancelled this job', { includeHiddenElements: true });

  expect(screen.getByDisplayValue(/can’t give me the start code/)).toBeVisible();
});
