import CheapRuler from 'cheap-ruler';
import fc from 'fast-check';

import { getDistanceMeters } from '@/backend/src/core/geo';

import { isWithinArrivalRadius } from './arrival';

it('agrees with the backend near 200 m, at any latitude and bearing', () => {
  const scenarios = fc.record({
    site: fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lng: fc.integer({ min: -180, max: 180 }),
    }),
    distanceMillimeters: fc.integer({ min: 198_000, max: 202_000 }),
    bearingDegrees: fc.nat(359),
  });

  fc.assert(
    fc.property(scenarios, ({ site, distanceMillimeters, bearingDegrees }) => {
      const ruler = new CheapRuler(site.lat, 'meters');
      const [lng, lat] = ruler.destination(
        [site.lng, site.lat],
        distanceMillimeters / 1000,
        bearingDegrees,
      );
      const position = { lat, lng };

      expect(isWithinArrivalRadius(position, site)).toBe(getDistanceMeters(position, site) <= 200);
    }),
    { seed: 200, numRuns: 1000 },
  );
});
