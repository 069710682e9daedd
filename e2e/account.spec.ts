import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { enterSignInCode, openTab, requestSignInCode } from './support/screenSteps';
import { createEmail } from './support/workerFactory';

async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
}

test('acceptance check 1: a new worker starts offline with no earnings and no offers', async ({
  backend,
  openApp,
}) => {
  const email = createEmail();
  const { page } = await openApp();

  await requestSignInCode(page, email);
  await enterSignInCode(page, await backend.readSignInCode(email));
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await page.getByRole('checkbox', { name: 'Electrical' }).click();
  await page.getByRole('button', { name: 'Save and continue' }).click();

  await expect(page.getByRole('radio', { name: 'Offline' })).toBeChecked();
  await expect(page.getByLabel('Today’s earnings: $0.00')).toBeVisible();
  await expect(page.getByText('No offers', { exact: true })).toBeVisible();
});

test('signs in to the same account whatever the letter case and spaces', async ({
  backend,
  factory,
  openApp,
}) => {
  const { email } = await factory.createWorker({ name: 'Sam', isOnline: false });
  const { page } = await openApp();

  await requestSignInCode(page, `${email.toUpperCase()} `);
  await enterSignInCode(page, await backend.readSignInCode(email));

  await expect(page.getByRole('heading', { name: 'Hi, Sam' })).toBeVisible();
});

test('signing out sets the worker offline', async ({ backend, factory, openApp }) => {
  const worker = await factory.createWorker();
  const { page } = await openApp({ worker });

  await signOut(page);

  expect(await backend.queryRows('select status from workers where id = $1', [worker.id])).toEqual([
    { status: 'offline' },
  ]);
});

test('signing out shows no expiry notice', async ({ factory, openApp }) => {
  const { page } = await openApp({ worker: await factory.createWorker() });

  await signOut(page);

  expect(await page.getByText('Your session expired').count()).toBe(0);
});
