import { sql } from 'drizzle-orm';

import { METERS_PER_DEGREE, toRadians, type Coordinates } from '../../core/geo.js';

// Positions are indexed by the cell of a fixed grid that holds them: row * COLUMN_COUNT + column.
const CELL_DEGREES = 0.5;
const COLUMN_COUNT = 360 / CELL_DEGREES;

/** The cell of a worker's last position. A generated column cannot have parameters. */
export const positionCellExpression = sql.raw(
  `floor((last_lat + 90) / ${CELL_DEGREES})::int * ${COLUMN_COUNT}` +
    ` + floor((last_lng + 180) / ${CELL_DEGREES})::int % ${COLUMN_COUNT}`,
);

function getAxisIndexes(centerDegrees: number, spanDegrees: number): number[] {
  const firstIndex = Math.floor((centerDegrees - spanDegrees) / CELL_DEGREES);
  const lastIndex = Math.floor((centerDegrees + spanDegrees) / CELL_DEGREES);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Returns distinct cells that together contain every position within `radiusKm` of the centre. */
export function getCellsWithinRadius({ lat, lng }: Coordinates, radiusKm: number): number[] {
  const latSpan = (radiusKm * 1000) / METERS_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(lat) + latSpan);
  const lngSpan = Math.min(180, latSpan / Math.cos(toRadians(polewardLat)));
  // Columns wrap around at the antimeridian.
  const columns = new Set(
    getAxisIndexes(lng + 180, lngSpan).map((column) => (column + COLUMN_COUNT) % COLUMN_COUNT),
  );
  return getAxisIndexes(lat + 90, latSpan).flatMap((row) =>
    [...columns].map((column) => row * COLUMN_COUNT + column),
  );
}
