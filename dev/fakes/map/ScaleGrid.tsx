import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { mapColors } from '@/constants/mapStyle';
import { spacing, typography } from '@/constants/theme';
import type { MapSize } from '@/services/native/map/mapCamera';

const MAX_CELL_SIZE_DP = 110;
const SUBDIVISION_COUNT = 4;

interface ScaleGridProps {
  /** A point on the ground that two grid lines cross, so that the grid moves with the camera. */
  origin: { left: number; top: number };
  metersPerDp: number;
  size: MapSize;
  bottomInset: number;
}

/** Rounds `maxMeters` down to 1, 2 or 5 times a power of ten. */
function getCellMeters(maxMeters: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMeters) ?? 1);
}

function getLineOffsets(origin: number, step: number, length: number): number[] {
  const lineCount = Math.ceil(length / step) + 1;
  return Array.from({ length: lineCount }, (_, index) => (origin % step) + index * step);
}

/** Draws a square grid in place of map tiles, and a scale bar one cell long. */
export function ScaleGrid({
  origin,
  metersPerDp,
  size,
  bottomInset,
}: ScaleGridProps): ReactElement {
  const cellMeters = getCellMeters(MAX_CELL_SIZE_DP * metersPerDp);
  const cellSize = cellMeters / metersPerDp;
  const scaleBarTop = size.height - bottomInset - spacing.gutter;

  function getGridPath(step: number): string {
    const columns = getLineOffsets(origin.left, step, size.width);
    const rows = getLineOffsets(origin.top, step, size.height);
    return [
      ...columns.map((left) => `M${left} 0V${size.height}`),
      ...rows.map((top) => `M0 ${top}H${size.width}`),
    ].join('');
  }

  return (
    <>
      <Path d={getGridPath(cellSize / SUBDIVISION_COUNT)} stroke={mapColors.road} opacity={0.45} />
      <Path d={getGridPath(cellSize)} stroke={mapColors.road} strokeWidth={2} />
      <Path
        d={`M${spacing.gutter} ${scaleBarTop}v5h${cellSize}v-5`}
        fill="none"
        stroke={mapColors.label}
        strokeWidth={1.5}
      />
      <Text
        x={spacing.gutter + cellSize / 2}
        y={scaleBarTop - 2}
        textAnchor="middle"
        fill={mapColors.label}
        fontFamily={typography.caption.fontFamily}
        fontSize={typography.caption.fontSize}
      >
        {cellMeters < 1000 ? `${cellMeters} m` : `${cellMeters / 1000} km`}
      </Text>
    </>
  );
}
