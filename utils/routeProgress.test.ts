import CheapRuler from 'cheap-ruler';

import { SITE } from '@/dev/fakes/server/records';

import { getRouteProgress, type PlannedRoute } from './routeProgress';

function getOffsetPosition(eastMeters: number, northMeters: number) {
  const ruler = new CheapRuler(SITE.lat, 'meters');
  const [lng, lat] = ruler.offset([SITE.lng, SITE.lat], eastMeters, northMeters);
  return { lat, lng };
}

/** 2 km north, then 1 km east. */
function buildRoute(overrides: Partial<PlannedRoute> = {}): PlannedRoute {
  const origin = getOffsetPosition(-1000, -2000);
  const points = [origin, getOffsetPosition(-1000, 0), SITE];
  return { routeType: 'road', origin, points, averageSpeedKmh: 30, ...overrides };
}

it('measures the remaining distance along the line', () => {
  const progress = getRouteProgress(getOffsetPosition(-1000, -500), SITE, buildRoute());

  expect(progress.remainingMeters).toBeCloseTo(1500);
});

it("derives the remaining time from the route's speed", () => {
  const progress = getRouteProgress(getOffsetPosition(-1000, -500), SITE, buildRoute());

  expect(progress.remainingMinutes).toBe(3);
});

it('drops the part of the line that is behind the worker', () => {
  const route = buildRoute();

  const progress = getRouteProgress(getOffsetPosition(-1000, -500), SITE, route);

  expect(progress.points).not.toContainEqual(route.origin);
});

it.each([
  { offsetMeters: 45, isOffRoute: false },
  { offsetMeters: 55, isOffRoute: true },
])(
  'sets isOffRoute to $isOffRoute at $offsetMeters m from the line',
  ({ offsetMeters, isOffRoute }) => {
    const position = getOffsetPosition(-1000 - offsetMeters, -500);

    expect(getRouteProgress(position, SITE, buildRoute()).isOffRoute).toBe(isOffRoute);
  },
);

it('is on route at an origin that lies away from the first road', () => {
  const origin = getOffsetPosition(-1200, -2000);

  expect(getRouteProgress(origin, SITE, buildRoute({ origin })).isOffRoute).toBe(false);
});

it('counts the distance from the end of the road to the site', () => {
  const origin = getOffsetPosition(-1000, -100);
  const route = buildRoute({ origin, points: [origin, getOffsetPosition(0, -100)] });

  expect(getRouteProgress(origin, SITE, route).remainingMeters).toBeCloseTo(1100);
});

it('gives the direct distance and no time without a route', () => {
  expect(getRouteProgress(getOffsetPosition(300, 400), SITE, undefined)).toMatchObject({
    remainingMeters: expect.closeTo(500),
    remainingMinutes: null,
  });
});
