import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { buildJob, getTimestamp, SITE } from '@/dev/fakes/server/records';
import { getPositionNorthOfSite } from '@/dev/testing/jobFixtures';
import { createPhoneWithJob, launchOnJobTab, openJob, openMap } from '@/dev/testing/jobScreens';
import { pressControl } from '@/dev/testing/testPhone';
import { getRouteKey } from '@/services/queries/routeQueries';
import type { Route } from '@/types/models';

jest.mock('expo-keep-awake');

const ORIGIN = getPositionNorthOfSite(3500);
const OFF_ROUTE_POSITION = getPositionNorthOfSite(1500);
const ROAD_ROUTE: Route = {
  routeType: 'road',
  points: [ORIGIN, { lat: SITE.lat, lng: SITE.lng + 0.0118 }, SITE],
  averageSpeedKmh: 30,
};

async function openJobWithRoadRoute() {
  const job = buildJob({ state: 'en_route' });
  const phone = await createPhoneWithJob(job, ORIGIN);
  phone.server.state.route = ROAD_ROUTE;
  await launchOnJobTab(phone);
  return { job, phone };
}

async function openJobWithMapSpy() {
  const phone = await createPhoneWithJob(buildJob({ state: 'accepted' }), ORIGIN);
  const mapSpy = jest.spyOn(phone.services, 'SiteMap');
  await launchOnJobTab(phone);
  return { getCameraMode: () => mapSpy.mock.lastCall?.[0].cameraMode };
}

async function openRoadRoute() {
  const { job, phone } = await openJobWithRoadRoute();
  await openMap();
  await screen.findByTestId('map-road-route');
  await phone.waitUntilSynchronized();
  const getRouteRequests = () => phone.server.getRequests(`POST /api/jobs/${job.id}/route`);
  return { job, phone, getRouteRequests };
}

it('keeps the display awake', async () => {
  await openJobWithRoadRoute();
  jest.mocked(useKeepAwake).mockClear();

  await openMap();

  expect(useKeepAwake).toHaveBeenCalled();
});

it('shows the distance along a road route', async () => {
  await openRoadRoute();

  expect(screen.getByText('4.6 km')).toBeVisible();
});

it('updates the distance as the worker drives', async () => {
  const { phone } = await openRoadRoute();

  act(() => phone.services.location.setPosition(ROAD_ROUTE.points[1]));

  expect(await screen.findByText('1.0 km')).toBeVisible();
});

it('replaces the ETA at the site', async () => {
  const { phone } = await openRoadRoute();

  act(() => phone.services.location.setPosition(SITE));

  expect(await screen.findByText('You’re at the site')).toBeVisible();
});

it('draws a straight line as an estimate and labels it', async () => {
  await openJob(buildJob(), ORIGIN);

  await openMap();

  await screen.findByText('Straight-line estimate');
  expect(screen.getByTestId('map-estimated-route')).toBeOnTheScreen();
});

it('requests a new line when the worker leaves one that is older than 15 s', async () => {
  const { job, phone, getRouteRequests } = await openRoadRoute();
  const { queryClient } = phone.getSession();

  act(() => {
    queryClient.setQueryData(getRouteKey(job.id), (route) => route, {
      updatedAt: Date.now() - 15_000,
    });
    phone.services.location.setPosition(OFF_ROUTE_POSITION);
  });

  await waitFor(() => expect(getRouteRequests()).toEqual([ORIGIN, OFF_ROUTE_POSITION]));
});

it('requests no new line right after the previous one', async () => {
  const { phone, getRouteRequests } = await openRoadRoute();

  act(() => phone.services.location.setPosition(OFF_ROUTE_POSITION));
  // This round trip ends after any request that the move started.
  await act(() => phone.getSession().api.GET('/api/me'));
  await phone.waitUntilSynchronized();

  expect(getRouteRequests()).toEqual([ORIGIN]);
});

it.each([
  ['Navigate', 'follow'],
  ['View map', 'overview'],
])('opens from %s with the camera mode %s', async (buttonName, expectedMode) => {
  const { getCameraMode } = await openJobWithMapSpy();

  await pressControl('button', buttonName);

  await waitFor(() => expect(getCameraMode()).toBe(expectedMode));
});

it('follows the worker after Recenter', async () => {
  const { getCameraMode } = await openJobWithMapSpy();
  await openMap();

  await pressControl('button', 'Recenter on me');

  await waitFor(() => expect(getCameraMode()).toBe('follow'));
});

it('shows the line after a relaunch without a signal, although the map was never opened', async () => {
  const { phone } = await openJobWithRoadRoute();
  await phone.waitUntilStored('routeType');
  phone.setSignal(false);

  await phone.launchApp();
  await pressControl('tab', 'Job');
  await openMap();

  expect(await screen.findByText('4.6 km')).toBeVisible();
});

it('shows the direct distance when no line could be loaded', async () => {
  const job = buildJob();
  const phone = await createPhoneWithJob(job, ORIGIN);
  phone.server.overrideRoute(`POST /api/jobs/${job.id}/route`, {
    status: 503,
    code: 'service_unavailable',
  });
  await launchOnJobTab(phone);

  await openMap();

  await screen.findByText(/Direct distance/);
  expect(screen.getByText('3.5 km')).toBeVisible();
});

it("shows the site's coordinates when the signal is lost after the first tiles", async () => {
  const { phone } = await openRoadRoute();

  phone.setSignal(false);

  expect(await screen.findByText('40.27730, -76.78635')).toBeVisible();
});

it('shows the coordinates when the tiles fail', async () => {
  const phone = await createPhoneWithJob(buildJob(), ORIGIN);
  jest.spyOn(phone.services, 'SiteMap').mockReturnValue(null);
  await launchOnJobTab(phone);

  await openMap();

  expect(await screen.findByText(/Site: 40\.27730, -76\.78635/)).toBeVisible();
});

it('links to the location access screen without permission', async () => {
  await openJob(buildJob());
  await openMap();

  await pressControl('button', 'Turn on location');

  expect(await screen.findByRole('heading', { name: 'Location access' })).toBeVisible();
});

it('starts guidance when the worker returns with permission granted', async () => {
  const phone = await openJob(buildJob());
  await openMap();

  phone.services.location.setAccess({ permission: 'foreground' });
  phone.setAppState('active');

  expect(await screen.findByText(/^ETA/)).toBeVisible();
});

it('returns to the Job tab when the customer cancels', async () => {
  const { job, phone } = await openRoadRoute();

  phone.server.publishJob(job, { state: 'cancelled', cancelledBy: 'customer' });

  expect(await screen.findByText('Tessa cancelled this job')).toBeVisible();
});

it('returns to the Job tab when the job is locked', async () => {
  const { job, phone } = await openRoadRoute();

  phone.server.publishJob(job, { state: 'arrived', lockedAt: getTimestamp() });

  expect(await screen.findByText('Job locked')).toBeVisible();
});

it('erases the line from SQLite when the job ends while the map is open', async () => {
  const { job, phone } = await openRoadRoute();
  await phone.waitUntilStored('routeType');

  phone.server.publishJob(job, { state: 'cancelled', cancelledBy: 'customer' });
  await screen.findByText('Tessa cancelled this job');

  await waitFor(async () => expect(await phone.dumpDatabase()).not.toContain('routeType'));
});
