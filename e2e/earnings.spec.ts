import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openTab } from './support/screenSteps';

async function openDayEarnings(page: Page) {
  await openTab(page, 'Earnings');
  await page.getByRole('radio', { name: 'Day' }).click();
}

/** Chromium writes one uncompressed dictionary for each page. */
function countPdfPages(pdf: Buffer) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('acceptance check 9: two jobs add up without tax on Home, the Day tab and payouts', async ({
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  await factory.createJob(worker, 'completed');
  await factory.createJob(worker, 'completed', { elapsedMinutes: 70 });

  const { page } = await openApp({ worker });
  await expect(page.getByText('$55.00')).toBeVisible();

  await openDayEarnings(page);
  await expect(page.getByTestId('period-total')).toHaveText(/^Today.*\$55\.00$/);
  await expect(page.getByText(/^2\s*Jobs$/)).toBeVisible();

  await page.getByRole('button', { name: '$55.00 Pending payouts' }).click();
  await expect(page.getByRole('button', { name: /^INV-/ })).toContainText(['$30.00', '$25.00']);
});

test('shares a one-page PDF that prints the category as typed', async ({
  factory,
  openApp,
  page: printPage,
}) => {
  const category = await factory.createCategory({ name: '<b>Heat & air</b>' });
  const worker = await factory.createWorker({ category });
  await factory.createJob(worker, 'completed');
  const { page } = await openApp({ worker });
  await openDayEarnings(page);
  await page.getByRole('button', { name: category.name }).click();

  await page.getByRole('button', { name: 'Share PDF' }).click();

  const htmlHandle = await page.waitForFunction(
    () => window.fieldhopFakes.fileSharing.sharedFiles[0]?.content,
  );
  await printPage.setContent(String(await htmlHandle.jsonValue()));
  await expect(printPage.getByText(category.name, { exact: true })).toBeVisible();
  // expo-print defaults to US Letter.
  expect(countPdfPages(await printPage.pdf({ format: 'Letter' }))).toBe(1);
});

test('downloads the tax export with one byte order mark and a row for the invoice', async ({
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  await factory.createJob(worker, 'completed', { elapsedMinutes: 70, addressArea: '渋谷区' });
  const { page } = await openApp({ worker });
  await openDayEarnings(page);
  await page.getByRole('button', { name: 'Export for taxes' }).click();
  await page.getByRole('radio', { name: 'This year' }).click();

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share CSV' }).click();

  const csv = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csv.trimEnd().split(/\r?\n/)).toEqual([
    expect.stringMatching(/^\uFEFFDate,Invoice number,/),
    expect.stringContaining(',Lighting,渋谷区,75,30.00,3.00,33.00,USD,pending'),
  ]);
});
