import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { chooseJobSite } from '../../dev/console/jobSite.js';
import { getDistanceMeters } from '../../src/core/geo.js';

describe('chooseJobSite', () => {
  it('chooses Page Road for a worker on Dana Drive', () => {
    const site = chooseJobSite({ lat: 40.269244, lng: -76.819289 }, 10);

    expect(site.addressFull).toContain('Page Road');
  });

  it('chooses a point 3 km away outside the sample area', () => {
    const position = { lat: -33.8688, lng: 151.2093 };

    expect(getDistanceMeters(position, chooseJobSite(position, 10))).toBeCloseTo(3000);
  });

  it("stays within the worker's radius anywhere in the sample area", () => {
    const positions = fc.record({
      lat: fc.double({ min: 40.18, max: 40.33, noNaN: true }),
      lng: fc.double({ min: -76.87, max: -76.73, noNaN: true }),
    });
    const property = fc.property(
      positions,
      fc.integer({ min: 1, max: 6 }),
      (position, radiusKm) => {
        const site = chooseJobSite(position, radiusKm);

        expect(getDistanceMeters(position, site)).toBeLessThan(radiusKm * 1000);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
