import { screen } from '@testing-library/react-native';

import { fillField, openSignIn, requestCode } from '@/dev/testing/accountScreens';
import { advanceDeviceClock } from '@/dev/testing/deviceClock';
import { pressControl } from '@/dev/testing/testPhone';

const SESSION_ROUTE = 'POST /api/auth/sessions';

async function openCodeScreen() {
  const phone = await openSignIn();
  await requestCode('sam@example.com');
  await screen.findByLabelText('Sign-in code');
  return phone;
}

it('signs in as soon as the sixth digit is entered', async () => {
  const phone = await openCodeScreen();

  await fillField('Sign-in code', '123456');

  await phone.waitUntilSynchronized();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('submits a pasted code without its spaces and with its leading zero', async () => {
  const { server, waitUntilSynchronized } = await openCodeScreen();

  await fillField('Sign-in code', ' 012 345');

  await waitUntilSynchronized();
  expect(server.getRequests(SESSION_ROUTE)).toEqual([{ email: 'sam@example.com', code: '012345' }]);
});

it.each([
  { status: 422, code: 'code_incorrect', attemptsRemaining: 4, message: /code isn’t right/ },
  { status: 422, code: 'code_incorrect', attemptsRemaining: 0, message: /Ask for a new one/ },
  { status: 429, code: 'rate_limited', retryAfterSeconds: 86_000, message: /in 24 hours/ },
  { status: 403, code: 'account_suspended', message: /account is suspended/ },
] as const)('shows $message for $code', async ({ message, ...refusal }) => {
  const { server } = await openCodeScreen();
  server.overrideRoute(SESSION_ROUTE, refusal);

  await fillField('Sign-in code', '123456');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('clears a wrong code', async () => {
  const { server } = await openCodeScreen();
  server.overrideRoute(SESSION_ROUTE, { status: 422, code: 'code_incorrect' });

  await fillField('Sign-in code', '123456');

  await screen.findByText(/code isn’t right/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('keeps the code for a retry after a lost connection', async () => {
  const phone = await openCodeScreen();
  phone.setSignal(false);
  await fillField('Sign-in code', '123456');
  await screen.findByText('Connection needed to sign in');

  phone.setSignal(true);
  await pressControl('button', 'Sign in');

  await phone.waitUntilSynchronized();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('disables resending during the cooldown', async () => {
  await openCodeScreen();

  expect(screen.getByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();
});

it('resends the code after the cooldown', async () => {
  const { server } = await openCodeScreen();
  advanceDeviceClock(30_000);

  await pressControl('button', 'Resend code');

  await screen.findByText('New code sent');
  expect(server.getRequests('POST /api/auth/codes')).toHaveLength(2);
});

it('names a mail outage when resending fails', async () => {
  const { server } = await openCodeScreen();
  server.overrideRoute('POST /api/auth/codes', { status: 503, code: 'service_unavailable' });
  advanceDeviceClock(30_000);

  await pressControl('button', 'Resend code');

  expect(await screen.findByText(/can’t email your code/)).toBeOnTheScreen();
});
