import { screen, waitFor } from '@testing-library/react-native';

import {
  createOnlinePhone,
  launchAndSynchronize,
  launchOnlineApp,
  publishOffer,
} from '@/dev/testing/onlinePhone';
import { pressControl } from '@/dev/testing/testPhone';

it('returns to Sign in on a 401', async () => {
  const phone = await launchOnlineApp();
  phone.server.state.token = 'another-token';

  phone.setAppState('active');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
});

it('shows progress while a request is slow', async () => {
  const phone = await launchOnlineApp();
  phone.server.overrideRoute('GET /api/earnings', 'stall');

  phone.setAppState('active');

  expect(await screen.findByText('Slow connection · still trying')).toBeVisible();
});

it('tells the worker why a queued change was rejected', async () => {
  const phone = await launchOnlineApp();
  phone.server.overrideRoute('PUT /api/me/status', { status: 409, code: 'worker_busy' });

  await pressControl('radio', 'Offline');

  expect(await screen.findByText('Couldn’t go offline')).toBeVisible();
  expect(screen.getByText('Finish or cancel your active job first.')).toBeVisible();
});

describe('a render error', () => {
  const renderError = new Error('SiteMap failed to render');

  async function openFailingScreen() {
    const phone = await createOnlinePhone();
    phone.services.SiteMap = () => {
      throw renderError;
    };
    publishOffer(await launchAndSynchronize(phone));
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    await pressControl('button', /^Offer:/);
    await screen.findByRole('button', { name: 'Retry' });
    consoleSpy.mockRestore();
    return phone;
  }

  it('is sent to the crash reporter', async () => {
    const { services } = await openFailingScreen();

    expect(services.crashReporter.errors).toEqual([renderError]);
  });

  it('returns to Home on Retry', async () => {
    await openFailingScreen();

    await pressControl('button', 'Retry');

    expect(await screen.findByText('Hi, Marlon')).toBeVisible();
  });
});

it('records the name of an opened screen for crash reports', async () => {
  const { services } = await launchOnlineApp();

  await pressControl('tab', 'Profile');

  await waitFor(() => expect(services.crashReporter.screenNames).toContain('Profile'));
});
