import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildJob, buildWorker } from '@/dev/fakes/server/records';
import { openProfile } from '@/dev/testing/accountScreens';
import { pressControl } from '@/dev/testing/testPhone';
import { useSessionStore } from '@/stores/sessionStore';

const SIGN_OUT_ROUTE = 'DELETE /api/auth/sessions/current';

async function confirmSignOut() {
  await pressControl('button', 'Sign out');
  await userEvent.press(screen.getByRole('button', { name: 'Yes, sign out' }));
}

async function openProfileWithoutSignal() {
  const phone = await openProfile({ worker: buildWorker({ status: 'online' }) });
  phone.setSignal(false);
  return phone;
}

it('revokes the session on the backend', async () => {
  const { server } = await openProfile();

  await confirmSignOut();

  await screen.findByLabelText('Email');
  expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1);
});

it("erases the worker's data from the phone", async () => {
  const phone = await openProfile({ worker: buildWorker({ email: 'sam@example.com' }) });
  await phone.waitUntilStored('sam@example.com');

  await confirmSignOut();

  await screen.findByLabelText('Email');
  expect(await phone.dumpDatabase()).not.toContain('sam@example.com');
});

it('closes the socket before the backend does, which would report an expiry', async () => {
  const phone = await openProfile();
  phone.server.overrideRoute(SIGN_OUT_ROUTE, 'stall');

  await confirmSignOut();

  await waitFor(() => expect(phone.server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1));
  expect(phone.getSession().socket.active).toBe(false);
});

it('reports no expiry when the session was already revoked', async () => {
  const { server } = await openProfile();
  server.overrideRoute(SIGN_OUT_ROUTE, { status: 401, code: 'unauthorized' });

  await confirmSignOut();

  await waitFor(() =>
    expect(useSessionStore.getState()).toEqual({ status: 'signed_out', hasExpired: false }),
  );
});

it('counts the unsent changes of both outboxes', async () => {
  const { statusOutbox, chatOutbox } = (await openProfileWithoutSignal()).getSession();
  await act(() => statusOutbox.enqueue({ type: 'go_offline' }));
  await act(() => chatOutbox.enqueue({ jobId: 'job-1', clientId: 'client-1', body: 'All done' }));

  await pressControl('button', 'Sign out');

  expect(await screen.findByText(/2 unsent changes will be lost/)).toBeOnTheScreen();
});

it('says that an active job stays assigned', async () => {
  await openProfile({ worker: buildWorker({ status: 'busy' }), jobs: [buildJob()] });

  await pressControl('button', 'Sign out');

  expect(await screen.findByText(/Your active job stays yours/)).toBeOnTheScreen();
});

describe('without a connection', () => {
  it('says that the worker stays online while going offline is only queued', async () => {
    const phone = await openProfileWithoutSignal();
    await act(() => phone.getSession().statusOutbox.enqueue({ type: 'go_offline' }));

    await confirmSignOut();

    expect(await screen.findByText(/You’ll still show as online/)).toBeOnTheScreen();
  });

  it('keeps the session until the worker chooses', async () => {
    await openProfileWithoutSignal();

    await confirmSignOut();

    await screen.findByText('Can’t reach Fieldhop');
    expect(useSessionStore.getState().status).toBe('signed_in');
  });

  it('deletes the token when the worker signs out on the phone only', async () => {
    const { services } = await openProfileWithoutSignal();
    await confirmSignOut();

    await pressControl('button', 'Sign out on this phone');

    await screen.findByLabelText('Email');
    expect(await services.tokenStore.getToken()).toBeNull();
  });
});
