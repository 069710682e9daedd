import CheapRuler from 'cheap-ruler';

import type { SiteMapProps } from '@/services/appServices';
import type { Coordinates } from '@/types/geo';

const STREET_LEVEL_METERS_PER_DP = 1.5;
// Leaves room for a marker at the edge of the content.
const MARKER_PADDING_DP = 64;
const AREA_PADDING_DP = 14;
const MIN_CONTENT_SIZE_DP = 48;

export const NO_INSETS = { top: 0, bottom: 0 };

export interface MapSize {
  width: number;
  height: number;
}

export interface MapCamera {
  /** The point in the middle of the part of the map that `insets` leave uncovered. */
  center: Coordinates;
  metersPerDp: number;
}

function getOverviewCamera(props: SiteMapProps, size: MapSize): MapCamera {
  const { site, workerPosition, route, areaRadiusMeters = 0, insets = NO_INSETS } = props;
  const points = [...(route?.points ?? []), ...(workerPosition ? [workerPosition] : [])];
  const offsets = points.map((point) => getOffsetMeters(site, point));
  const west = Math.min(-areaRadiusMeters, ...offsets.map((offset) => offset.east));
  const east = Math.max(areaRadiusMeters, ...offsets.map((offset) => offset.east));
  const south = Math.min(-areaRadiusMeters, ...offsets.map((offset) => offset.north));
  const north = Math.max(areaRadiusMeters, ...offsets.map((offset) => offset.north));

  const padding = points.length > 0 ? MARKER_PADDING_DP : AREA_PADDING_DP;
  const visibleHeight = size.height - insets.top - insets.bottom;
  const contentWidth = Math.max(size.width - 2 * padding, MIN_CONTENT_SIZE_DP);
  const contentHeight = Math.max(visibleHeight - 2 * padding, MIN_CONTENT_SIZE_DP);

  const ruler = new CheapRuler(site.lat, 'meters');
  const [lng, lat] = ruler.offset([site.lng, site.lat], (west + east) / 2, (south + north) / 2);
  return {
    center: { lat, lng },
    metersPerDp: Math.max(
      (east - west) / contentWidth,
      (north - south) / contentHeight,
      STREET_LEVEL_METERS_PER_DP,
    ),
  };
}

/** Returns how far `point` is from `origin`, by the short way across the antimeridian. */
export function getOffsetMeters(
  origin: Coordinates,
  point: Coordinates,
): { east: number; north: number } {
  const ruler = new CheapRuler(origin.lat, 'meters');
  const lngDelta = ((point.lng - origin.lng + 540) % 360) - 180;
  return { east: lngDelta * ruler.kx, north: (point.lat - origin.lat) * ruler.ky };
}

/** Returns the camera that tracks the worker in `follow` mode, and otherwise fits all content. */
export function getMapCamera(props: SiteMapProps, size: MapSize): MapCamera {
  if (props.cameraMode === 'follow' && props.workerPosition) {
    return { center: props.workerPosition, metersPerDp: STREET_LEVEL_METERS_PER_DP };
  }
  return getOverviewCamera(props, size);
}
