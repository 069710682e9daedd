import type { SiteMapProps } from '@/services/appServices';

import { getMapCamera, getOffsetMeters } from './mapCamera';

const SIZE = { width: 400, height: 800 };
const site = { lat: 40.3, lng: -76.8 };
const workerPosition = { lat: 40.2, lng: -76.8, headingDegrees: null };

function getCamera(props: Partial<SiteMapProps>) {
  return getMapCamera(
    { site, siteIcon: 'flash', cameraMode: 'overview', accessibilityLabel: 'Map', ...props },
    SIZE,
  );
}

it('centers the overview between the worker and the site', () => {
  expect(getCamera({ workerPosition }).center.lat).toBeCloseTo(40.25);
});

it('fits the content into the height that the insets leave uncovered', () => {
  const { metersPerDp } = getCamera({ workerPosition, insets: { top: 100, bottom: 300 } });

  expect(getOffsetMeters(workerPosition, site).north / metersPerDp).toBeLessThan(400);
});

it('fits a detour of the route', () => {
  const detour = { lat: 40.25, lng: -76.5 };
  const route = { points: [workerPosition, detour, site], isEstimate: false };

  const { center, metersPerDp } = getCamera({ workerPosition, route });

  expect(getOffsetMeters(center, detour).east / metersPerDp).toBeLessThan(SIZE.width / 2);
});

it('fits the whole approximate area', () => {
  const { metersPerDp } = getCamera({ areaRadiusMeters: 400 });

  expect(400 / metersPerDp).toBeLessThan(SIZE.width / 2);
});

it('centers on the worker in follow mode', () => {
  expect(getCamera({ cameraMode: 'follow', workerPosition }).center).toBe(workerPosition);
});

it('centers on the site in follow mode until the position is known', () => {
  expect(getCamera({ cameraMode: 'follow', workerPosition: null }).center).toEqual(site);
});

it('measures the short way across the antimeridian', () => {
  const offset = getOffsetMeters({ lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 });

  expect(offset.east).toBeCloseTo(2226, 0);
});
