import { randomUUID } from 'node:crypto';

import type { AlertPayload } from '@/types/alerts';

import { createFakePushGateway } from '../dev/fakes/fakePushGateway';
import { expect, test } from './support/fixtures';

test("every alert that the app builds equals the backend's push for that event", async ({
  backend: { apiUrl, customer, backOffice },
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const { page, getNotifications } = await openApp({ worker });
  await expect(page.getByText('Ready for offers')).toBeVisible();
  // The test receives the pushes in place of the app, so each notification is the app's own.
  await page.evaluate(() => window.fieldhopFakes.pushGateway.unregister());
  const pushes: AlertPayload[] = [];
  const pushGateway = createFakePushGateway(apiUrl);
  pushGateway.onMessage((push) => pushes.push(push));
  page.once('close', pushGateway.unregister);
  await pushGateway.register(worker.token);
  await expect.poll(pushGateway.isConnected).toBe(true);

  async function expectMatchingAlert(title: string) {
    await expect.poll(() => pushes).toMatchObject([{ title }]);
    await expect.poll(getNotifications).toContainEqual(pushes.pop());
  }

  const job = await factory.requestJob(worker.category);
  await expectMatchingAlert('New job: Lighting');
  await factory.advanceJob(worker, job, 'in_progress', 30);

  const message = { clientId: randomUUID(), body: 'The side door is open.' };
  await customer.post(`/api/customer/jobs/${job.id}/messages`, message);
  await expectMatchingAlert('New message');

  for (const { state, title } of [
    { state: 'approved', title: 'Extra time approved' },
    { state: 'rejected', title: 'Extra time not approved' },
  ]) {
    const extension = await worker.client.post(`/api/jobs/${job.id}/extensions`, { minutes: 15 });
    await customer.post(`/api/customer/extensions/${extension.id}/decision`, { state });
    await expectMatchingAlert(title);
  }

  const wrongPasscode = { otpType: 'end', code: job.startOtp };
  await Promise.allSettled(
    Array.from({ length: 5 }, () => worker.client.post(`/api/jobs/${job.id}/otp`, wrongPasscode)),
  );
  const [lockTicket] = (await worker.client.get('/api/tickets')).items;
  await backOffice.post(`/api/back-office/tickets/${lockTicket.id}/messages`, message);
  await expectMatchingAlert('Support replied');

  const reason = 'The customer lost the code';
  await backOffice.post(`/api/back-office/jobs/${job.id}/unlock`, { reason });
  await expectMatchingAlert('Job unlocked');

  const endedAt = lockTicket.createdAt;
  await backOffice.post(`/api/back-office/jobs/${job.id}/complete`, { reason, endedAt });
  await expectMatchingAlert('Job completed');

  const nextJob = await factory.requestJob(worker.category);
  await expectMatchingAlert('New job: Lighting');
  await factory.advanceJob(worker, nextJob, 'accepted');
  await customer.post(`/api/customer/jobs/${nextJob.id}/cancel`, { reason: 'Fixed it myself' });
  await expectMatchingAlert('Job cancelled');
});
