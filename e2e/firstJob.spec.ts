import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  enterSignInCode,
  getScreenText,
  requestSignInCode,
  submitPasscode,
  tapButton,
} from './support/screenSteps';

const TEST_WORKER_EMAIL = 'marlon@example.com';

function getTestWorkerRows(consolePage: Page) {
  return consolePage.getByRole('row', { name: TEST_WORKER_EMAIL });
}

test('the seeded worker completes a job with only the app, the dev console and the dev panel', async ({
  backend,
  openApp,
}) => {
  const { page } = await openApp({ hasDevPanel: true });
  const consolePage = await page.context().newPage();

  await test.step('sign in with the code from the console', async () => {
    await requestSignInCode(page, TEST_WORKER_EMAIL);
    await consolePage.goto(backend.consoleUrl);
    await enterSignInCode(page, await getTestWorkerRows(consolePage).getByRole('code').innerText());
  });

  await test.step('go online', async () => {
    await page.getByRole('radio', { name: 'Online' }).click();
    await tapButton(page, 'Continue');
    await page.getByText('Ready for offers').waitFor();
  });

  await test.step('create a job in the console and accept it', async () => {
    await getTestWorkerRows(consolePage).getByRole('combobox').selectOption('Electrical');
    await getTestWorkerRows(consolePage).getByRole('button', { name: 'Create job' }).click();
    await tapButton(page, /^Offer: Electrical/);
    await tapButton(page, 'Accept');
  });

  await test.step('move to the site with the dev panel and arrive', async () => {
    await tapButton(page, 'Navigate');
    await tapButton(page, 'Open dev panel');
    await tapButton(page, 'Move to job site');
    await tapButton(page, 'Arrived');
  });

  await test.step('enter both passcodes from the console', async () => {
    await tapButton(page, 'Enter start code');
    await submitPasscode(
      page,
      'Start code',
      await consolePage.getByLabel('Start code').innerText(),
    );
    await tapButton(page, 'Enter end code');
    await submitPasscode(page, 'End code', await consolePage.getByLabel('End code').innerText());
  });

  await expect(getScreenText(page, /^Total\s*\$27\.50$/)).toBeVisible();
});
