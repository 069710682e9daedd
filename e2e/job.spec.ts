import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { SITE, SITE_STREET } from './support/positions';
import {
  getScreenText,
  openTab,
  submitPasscode,
  tapButton,
  type PasscodeFieldName,
} from './support/screenSteps';

async function lockJob(page: Page, fieldName: PasscodeFieldName, wrongCode: string) {
  for (const attemptCount of [5, 4, 3, 2, 1]) {
    await expect(
      getScreenText(page, new RegExp(`^${attemptCount} attempts? remaining$`)),
    ).toBeVisible();
    await submitPasscode(page, fieldName, wrongCode);
  }
  await expect(getScreenText(page, 'Job locked')).toBeVisible();
}

async function queueArrival(page: Page) {
  await tapButton(page, 'Arrived');
  await expect(getScreenText(page, 'Pending')).toBeVisible();
}

test('acceptance check 6: five wrong start codes lock the job and open a site issue ticket', async ({
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'arrived');
  const { page } = await openApp({ worker, position: SITE });
  await openTab(page, 'Job');
  await tapButton(page, 'Enter start code');

  await lockJob(page, 'Start code', job.endOtp);

  const { items: tickets } = await worker.client.get('/api/tickets');
  expect(tickets).toMatchObject([{ category: 'site_issue', jobId: job.id }]);
});

test('acceptance check 7: a 70 min job is invoiced as 75 min, $30.00 plus $3.00 tax', async ({
  backend,
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'accepted', { estMinutes: 120 });
  const { page, setPosition } = await openApp({ worker });
  await openTab(page, 'Job');
  await tapButton(page, 'Navigate');
  await setPosition(SITE);
  await tapButton(page, 'Arrived');
  await tapButton(page, 'Enter start code');
  await submitPasscode(page, 'Start code', job.startOtp);
  await tapButton(page, 'Enter end code');
  await backend.backdateRow('jobs.started_at', job.id, '70 min');

  await submitPasscode(page, 'End code', job.endOtp);

  await expect(getScreenText(page, '75 min at $20.00/h')).toBeVisible();
  await expect(getScreenText(page, /^Subtotal\s*\$30\.00$/)).toBeVisible();
  await expect(getScreenText(page, /^Tax 10%\s*\$3\.00$/)).toBeVisible();
  await expect(getScreenText(page, /^Total\s*\$33\.00$/)).toBeVisible();
});

test('acceptance check 8: a rejected extension leaves the time limit unchanged', async ({
  backend,
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'in_progress', { estMinutes: 120 });
  const { page } = await openApp({ worker, position: SITE });
  await openTab(page, 'Job');
  await tapButton(page, 'Extend time');
  await tapButton(page, 'Request 30 more minutes');
  await expect(getScreenText(page, 'Pending')).toBeVisible();
  const { extensions } = await backend.customer.get(`/api/customer/jobs/${job.id}`);

  await backend.customer.post(`/api/customer/extensions/${extensions[0].id}/decision`, {
    state: 'rejected',
  });

  await expect(getScreenText(page, 'Rejected')).toBeVisible();
  await expect(getScreenText(page, /limit stays at 120 min/)).toBeVisible();
});

test('acceptance check 10: an arrival made in airplane mode syncs on reconnect', async ({
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'en_route');
  const { page, setAirplaneMode } = await openApp({ worker, position: SITE });
  const fetchJob = () => worker.client.get(`/api/jobs/${job.id}`);
  await openTab(page, 'Job');
  await tapButton(page, 'Navigate');
  await setAirplaneMode(true);
  await queueArrival(page);
  expect(await fetchJob()).toMatchObject({ state: 'en_route' });

  await setAirplaneMode(false);

  await expect.poll(fetchJob).toMatchObject({ state: 'arrived' });
});

test('acceptance check 10: a queued arrival survives a restart in airplane mode', async ({
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'en_route');
  const { page, setAirplaneMode, relaunchApp } = await openApp({ worker, position: SITE });
  await openTab(page, 'Job');
  await tapButton(page, 'Navigate');
  await setAirplaneMode(true);
  await queueArrival(page);

  await relaunchApp();
  await openTab(page, 'Job');
  await expect(getScreenText(page, new RegExp(SITE_STREET))).toBeVisible();
  await expect(getScreenText(page, 'Pending')).toBeVisible();
  await setAirplaneMode(false);

  await expect
    .poll(() => worker.client.get(`/api/jobs/${job.id}`))
    .toMatchObject({ state: 'arrived' });
});

test('a locked job is completed after the back office unlocks it', async ({
  backend,
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'in_progress');
  const { page } = await openApp({ worker, position: SITE });
  await openTab(page, 'Job');
  await tapButton(page, 'Enter end code');
  await lockJob(page, 'End code', job.startOtp);

  await backend.backOffice.post(`/api/back-office/jobs/${job.id}/unlock`, {
    reason: 'The customer read the wrong code',
  });
  await expect(getScreenText(page, 'The customer read the wrong code')).toBeVisible();
  await submitPasscode(page, 'End code', job.endOtp);

  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
});
