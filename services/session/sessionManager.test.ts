import { waitFor } from '@testing-library/react-native';

import { buildJob, STREET } from '@/dev/fakes/server/records';
import { createTestPhone, launchTestApp } from '@/dev/testing/testPhone';
import { useSessionStore } from '@/stores/sessionStore';

it('signs out when the backend answers 401', async () => {
  const phone = await launchTestApp();
  phone.server.state.token = 'another-token';

  phone.setAppState('active');

  await waitFor(() =>
    expect(useSessionStore.getState()).toEqual({ status: 'signed_out', hasExpired: true }),
  );
});

it('restores the session once a locked keychain becomes readable', async () => {
  const phone = await createTestPhone();
  phone.services.tokenStore.setLocked(true);
  await phone.launchHeadless();

  phone.services.tokenStore.setLocked(false);
  phone.setAppState('active');

  await waitFor(() => expect(useSessionStore.getState().status).toBe('signed_in'));
});

it("stores the active job's street for offline use", async () => {
  const phone = await launchTestApp({ jobs: [buildJob()] });

  await waitFor(async () => expect(await phone.dumpDatabase()).toContain(STREET));
});

it("erases the job's street from SQLite when the job ends", async () => {
  const job = buildJob();
  const phone = await launchTestApp({ jobs: [job] });
  await waitFor(async () => expect(await phone.dumpDatabase()).toContain(STREET));

  phone.server.publishJob(job, { state: 'cancelled' });

  await waitFor(async () => expect(await phone.dumpDatabase()).not.toContain(STREET));
});
