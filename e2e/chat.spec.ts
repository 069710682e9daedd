import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openTab } from './support/screenSteps';

async function openChat(page: Page) {
  await openTab(page, 'Job');
  await page.getByRole('button', { name: /^Chat/ }).click();
}

async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
}

test("clears the unread badge once the customer's message is read", async ({
  backend,
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'accepted');
  const { page } = await openApp({ worker });
  await backend.customer.post(`/api/customer/jobs/${job.id}/messages`, {
    clientId: randomUUID(),
    body: 'Use the side door',
  });
  await expect(page.getByRole('tab', { name: 'Job, 1 new' })).toBeVisible();

  await openChat(page);
  await expect(page.getByLabel('Tessa: Use the side door')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Job', exact: true })).toBeVisible();
});

test('delivers a message to the customer', async ({ backend, factory, openApp }) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'accepted');
  const { page } = await openApp({ worker });
  await openChat(page);

  await sendMessage(page, 'Will do');

  await expect
    .poll(() => backend.customer.get(`/api/customer/jobs/${job.id}/messages`))
    .toMatchObject({ items: [{ author: 'worker', body: 'Will do' }] });
});

test('delivers a pending message once after a restart in airplane mode', async ({
  backend,
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'accepted');
  const { page, relaunchApp, setAirplaneMode } = await openApp({ worker });
  const pendingBubble = page.getByLabel('You: Just parked, Waiting to send');
  await openChat(page);
  await setAirplaneMode(true);
  await sendMessage(page, 'Just parked');
  await expect(pendingBubble).toBeVisible();

  await relaunchApp();
  await openChat(page);
  await expect(pendingBubble).toBeVisible();
  await setAirplaneMode(false);

  await expect(page.getByLabel(/^You: Just parked, \d/)).toHaveCount(1);
  const { items } = await backend.customer.get(`/api/customer/jobs/${job.id}/messages`);
  expect(items).toMatchObject([{ body: 'Just parked' }]);
});

test('opens a long thread at its newest message and loads older pages on scroll', async ({
  backend,
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const job = await factory.createJob(worker, 'accepted');
  for (let index = 1; index <= 60; index += 1) {
    await backend.customer.post(`/api/customer/jobs/${job.id}/messages`, {
      clientId: randomUUID(),
      body: `Note ${index}.`,
    });
  }
  const { page } = await openApp({ worker });

  await openChat(page);
  await expect(page.getByText('Note 60.')).toBeInViewport();

  await page.getByText('Note 60.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await page.getByText('Note 1.').isVisible()).toBe(true);
  }).toPass();
});
