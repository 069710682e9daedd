import { screen, userEvent } from '@testing-library/react-native';

import { buildWorker } from '@/dev/fakes/server/records';
import { openProfile } from '@/dev/testing/accountScreens';
import { pressControl } from '@/dev/testing/testPhone';

it('shows the average rating', async () => {
  await openProfile({ worker: buildWorker({ ratingAvg: 4.8, ratingCount: 10 }) });

  expect(await screen.findByText('4.8')).toBeOnTheScreen();
});

it('shows location access that changed in the system settings', async () => {
  const phone = await openProfile();

  phone.services.location.setAccess({ permission: 'background' });
  phone.setAppState('active');

  expect(await screen.findByText('Always allowed')).toBeOnTheScreen();
});

describe('notifications', () => {
  it('saves the toggle', async () => {
    const { server } = await openProfile();

    await pressControl('switch', 'Notifications');

    await screen.findByRole('switch', { checked: false, disabled: false });
    expect(server.state.worker.isAlertingEnabled).toBe(false);
  });

  it('restores the toggle when it cannot be saved', async () => {
    const phone = await openProfile();
    phone.setSignal(false);

    await pressControl('switch', 'Notifications');

    await screen.findByText('Connection needed to change notifications');
    expect(await screen.findByRole('switch', { disabled: false })).toBeChecked();
  });

  it('says when the system blocks them', async () => {
    const phone = await openProfile();

    phone.services.notifications.setPermission('denied');
    phone.setAppState('active');

    expect(await screen.findByText('Blocked in your phone’s settings')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function deleteAccount() {
    await pressControl('button', 'Delete account');
    await userEvent.press(screen.getByRole('button', { name: 'Delete permanently' }));
  }

  it('sends nothing before the confirmation', async () => {
    const { server } = await openProfile();

    await pressControl('button', 'Delete account');

    await screen.findByText('Kept for accounting');
    expect(server.getRequests('DELETE /api/me')).toEqual([]);
  });

  it('deletes the account and returns to sign-in', async () => {
    const { server } = await openProfile();

    await deleteAccount();

    await screen.findByLabelText('Email');
    expect(server.getRequests('DELETE /api/me')).toHaveLength(1);
  });

  it.each([
    ['worker_busy', /active job first/],
    ['payout_pending', /still have a pending payout/],
  ] as const)('explains the refusal %s', async (code, message) => {
    const { server } = await openProfile();
    server.overrideRoute('DELETE /api/me', { status: 409, code });

    await deleteAccount();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('reconnects the socket after a refusal', async () => {
    const phone = await openProfile();
    phone.server.overrideRoute('DELETE /api/me', { status: 409, code: 'worker_busy' });

    await deleteAccount();

    await screen.findByText(/active job first/);
    await phone.waitUntilSynchronized();
    expect(phone.getSession().socket.connected).toBe(true);
  });
});
