import { screen } from '@testing-library/react-native';

import { openSignIn, requestCode } from '@/dev/testing/accountScreens';
import { createTestPhone, pressControl } from '@/dev/testing/testPhone';

const CODE_ROUTE = 'POST /api/auth/codes';

it('sends one email address for spellings that differ in case and spaces', async () => {
  const { server } = await openSignIn();

  await requestCode('Sam@Example.com ');
  await pressControl('button', 'Change email');
  await requestCode('sam@example.com');

  await screen.findByLabelText('Sign-in code');
  expect(server.getRequests(CODE_ROUTE)).toEqual([
    { email: 'sam@example.com' },
    { email: 'sam@example.com' },
  ]);
});

it('requests no code for a malformed email', async () => {
  const { server } = await openSignIn();

  await requestCode('sam@example');

  await screen.findByText('Enter an email like name@example.com');
  expect(server.getRequests(CODE_ROUTE)).toEqual([]);
});

it.each([
  { status: 400, code: 'validation_failed', message: /Enter an email like/ },
  { status: 429, code: 'rate_limited', retryAfterSeconds: 600, message: /Try again in 10 minutes/ },
  { status: 503, code: 'service_unavailable', message: /can’t email your code/ },
] as const)('explains a code request refused with $code', async ({ message, ...refusal }) => {
  const { server } = await openSignIn();
  server.overrideRoute(CODE_ROUTE, refusal);

  await requestCode();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('keeps the typed email without a connection', async () => {
  const phone = await openSignIn();
  phone.setSignal(false);

  await requestCode('sam@example.com');

  await screen.findByText('Connection needed to send a code');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

it('says when the session has expired', async () => {
  const phone = await createTestPhone();
  phone.server.state.token = 'another-token';

  await phone.launchApp();

  expect(await screen.findByText(/Your session expired/)).toBeOnTheScreen();
});
