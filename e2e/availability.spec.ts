import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openTab } from './support/screenSteps';

async function openMonday(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Availability' }).click();
  await page.getByRole('button', { name: 'Monday' }).click();
}

async function pickTime(page: Page, buttonName: string, time: string) {
  await page.getByRole('button', { name: buttonName }).last().click();
  await page.getByRole('textbox', { name: 'Time' }).fill(time);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

async function addRange(page: Page, startTime: string, endTime: string) {
  await page.getByRole('button', { name: 'Add hours' }).click();
  await pickTime(page, 'Start of range', startTime);
  await pickTime(page, 'End of range', endTime);
}

test('acceptance check 11: 18:00 to 09:00 shows an error and saves nothing', async ({
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker({ isOnline: false });
  const { page } = await openApp({ worker });
  await openMonday(page);

  await addRange(page, '18:00', '09:00');

  await expect(page.getByText('The end must be after the start. For a night shift')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Save hours' })).toBeDisabled();
  expect(await worker.client.get('/api/availability')).toEqual({ weekdays: [], dates: [] });
});

test('shows overlapping ranges as the backend merged them', async ({ factory, openApp }) => {
  const { page } = await openApp({ worker: await factory.createWorker({ isOnline: false }) });
  await openMonday(page);
  await addRange(page, '08:00', '12:00');
  await addRange(page, '11:00', '15:00');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save hours' }).click();

  await expect(page.getByRole('button', { name: /^Monday, 8:00\sAM–3:00\sPM$/ })).toBeVisible();
});
