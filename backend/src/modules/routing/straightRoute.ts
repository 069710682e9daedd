import type { RoutePlanner } from '../../core/geo.js';

const STRAIGHT_LINE_SPEED_KMH = 35;

export const straightRoutePlanner: RoutePlanner = {
  planRoute: (origin, destination) =>
    Promise.resolve({
      routeType: 'straight',
      points: [origin, destination],
      averageSpeedKmh: STRAIGHT_LINE_SPEED_KMH,
    }),
};
