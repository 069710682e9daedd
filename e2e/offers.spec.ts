import type { Page, Route } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { SITE, SITE_AREA, SITE_STREET } from './support/positions';

async function openListedOffer(page: Page) {
  await page.getByRole('button', { name: /^Offer:/ }).click();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeEnabled();
}

async function getAcceptOutcome(page: Page) {
  if (await page.getByText('Job no longer available').isVisible()) {
    return 'unavailable';
  }
  return (await page.getByText(SITE_STREET).isVisible()) ? 'assigned' : 'pending';
}

test('acceptance check 2: going online stores the status and the position', async ({
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker({ isOnline: false });
  const { page } = await openApp({ worker, position: SITE });

  await page.getByRole('radio', { name: 'Online' }).click();

  await expect(page.getByText('Ready for offers')).toBeVisible();
  expect(await worker.client.get('/api/me')).toMatchObject({
    status: 'online',
    lastLat: SITE.lat,
    lastLng: SITE.lng,
  });
});

test('acceptance check 3: an alert opens the offer, which shows the area and no street', async ({
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const { page, getNotifications, tapNotification } = await openApp({ worker });
  await expect(page.getByText('Ready for offers')).toBeVisible();

  const offer = await factory.getPendingOffer(worker, await factory.requestJob(worker.category));
  const alert = {
    id: `offer:${offer.id}`,
    type: 'offer',
    title: `New job: ${worker.category.name}`,
    body: `${SITE_AREA} · 2.9 km away`,
    targetId: offer.id,
  } as const;
  await expect.poll(getNotifications, { timeout: 10_000 }).toEqual([alert]);
  await tapNotification(alert);

  await expect(page.getByRole('button', { name: 'Accept' })).toBeEnabled();
  await expect(page.getByText(alert.title)).toBeHidden();
  await expect(page.getByText(`${SITE_AREA} · 2.9 km away`)).toBeVisible();
  expect(await page.content()).not.toContain(SITE_STREET);
});

test('acceptance check 4: of two workers who accept, one gets the job and one is told', async ({
  factory,
  openApp,
}) => {
  const firstWorker = await factory.createWorker();
  const secondWorker = await factory.createWorker({ category: firstWorker.category });
  const pages = [
    (await openApp({ worker: firstWorker })).page,
    (await openApp({ worker: secondWorker })).page,
  ];
  await factory.requestJob(firstWorker.category);
  await Promise.all(pages.map(openListedOffer));
  // Both requests are held until both workers have tapped, so neither learns the result first.
  const heldRoutes: Route[] = [];
  await Promise.all(
    pages.map((page) => page.route('**/accept', (route) => void heldRoutes.push(route))),
  );

  await Promise.all(pages.map((page) => page.getByRole('button', { name: 'Accept' }).click()));
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  await expect
    .poll(async () => (await Promise.all(pages.map(getAcceptOutcome))).sort())
    .toEqual(['assigned', 'unavailable']);
});

test('acceptance check 5: an unanswered offer expires and cannot be accepted', async ({
  backend,
  factory,
  openApp,
}) => {
  const worker = await factory.createWorker();
  const { page } = await openApp({ worker });
  await page.clock.install();
  const offer = await factory.getPendingOffer(worker, await factory.requestJob(worker.category));
  await openListedOffer(page);

  await backend.backdateRow('offers.expires_at', offer.id, '60 s');
  await page.clock.fastForward(60_000);

  await expect(page.getByText('Offer expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(await worker.client.get(`/api/offers/${offer.id}`)).toMatchObject({ response: 'expired' });
});
