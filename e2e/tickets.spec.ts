import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addLibraryPhoto, createPortraitJpeg, inspectPortraitJpeg } from './support/photos';
import { openTab } from './support/screenSteps';

const DESCRIPTION = 'Water leak by the breaker panel';
const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

async function openTicketForm(page: Page) {
  await openTab(page, 'Support');
  await page.getByRole('button', { name: 'New ticket' }).click();
}

async function submitDescription(page: Page, description: string) {
  await page.getByRole('textbox', { name: 'Description' }).fill(description);
  await page.getByRole('button', { name: 'Submit ticket' }).click();
}

async function submitTicketWithPhoto(page: Page, jpeg: Buffer) {
  await openTicketForm(page);
  await addLibraryPhoto(page, jpeg);
  await submitDescription(page, DESCRIPTION);
  await expect(page.getByRole('button', { name: 'Enlarge photo 1' })).toBeVisible();
}

test('acceptance check 12: a short description is refused inline, and a valid one opens a ticket', async ({
  factory,
  openApp,
}) => {
  const { page } = await openApp({ worker: await factory.createWorker() });
  await openTicketForm(page);

  await submitDescription(page, 'Water');
  await expect(page.getByText('Enter at least 10 characters')).toBeVisible();

  await submitDescription(page, DESCRIPTION);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: DESCRIPTION })).toContainText('Open');
  await expect(page.getByText('1 ticket · 1 active')).toBeVisible();
});

test('shows the uploaded photo', async ({ factory, openApp }) => {
  const { page } = await openApp({ worker: await factory.createWorker() });

  await submitTicketWithPhoto(page, await createPortraitJpeg(page, 400));

  await expect(page.getByRole('img', { name: 'Ticket photo' })).toHaveJSProperty(
    'naturalHeight',
    400,
  );
});

test('shows an agent reply without a refresh', async ({ backend, factory, openApp }) => {
  const worker = await factory.createWorker();
  const { page } = await openApp({ worker });
  await openTicketForm(page);
  await submitDescription(page, DESCRIPTION);
  await page.getByRole('heading', { name: 'Ticket', exact: true }).waitFor();

  const [ticket] = (await worker.client.get('/api/tickets')).items;
  await backend.backOffice.post(`/api/back-office/tickets/${ticket.id}/messages`, {
    clientId: randomUUID(),
    body: 'Switch off the main breaker.',
  });

  await expect(page.getByLabel('Support: Switch off the main breaker.')).toBeVisible();
});

test('stores a large EXIF-rotated photo as an upright JPEG of at most 5 MB', async ({
  backend,
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const { page } = await openApp({ worker });
  const originalJpeg = await createPortraitJpeg(page, 4000);
  expect(originalJpeg.length).toBeGreaterThan(MAX_PHOTO_BYTES);

  await submitTicketWithPhoto(page, originalJpeg);

  const [ticket] = (await worker.client.get('/api/tickets')).items;
  const response = await fetch(backend.apiUrl + ticket.photoUrls[0], {
    headers: { authorization: `Bearer ${worker.token}` },
  });
  const storedJpeg = Buffer.from(await response.arrayBuffer());
  expect(storedJpeg.toString('hex', 0, 3)).toBe('ffd8ff');
  expect(storedJpeg.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect(await inspectPortraitJpeg(page, storedJpeg)).toEqual({
    width: 1200,
    height: 1600,
    isTopEdgeRed: true,
  });
});

test('explains a text file named .jpg', async ({ factory, openApp }) => {
  const { page } = await openApp({ worker: await factory.createWorker() });
  await openTicketForm(page);

  await addLibraryPhoto(page, Buffer.from('plain text'));

  await expect(page.getByText(/photo couldn’t be opened/)).toBeVisible();
});
