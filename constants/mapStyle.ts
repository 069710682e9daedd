import { colors, textColors, tones } from '@/constants/theme';

export const mapColors = {
  land: colors.page,
  water: colors.tabBar,
  park: '#0f2a32',
  road: colors.card,
  majorRoad: colors.border,
  label: textColors.secondary,
  route: tones.primary.fill,
  routeCasing: '#0ea5e940',
  area: tones.primary.tint,
  site: tones.warning.fill,
} as const;

/** Stroke widths and dash patterns, in dp. */
export const mapStrokes = {
  routeWidth: 5,
  routeCasingWidth: 11,
  estimateDashPattern: [10, 10],
  areaWidth: 1.5,
  areaDashPattern: [5, 4],
};

/** The dark theme in the Google Maps JSON style format. */
export const googleMapStyle = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.majorRoad }] },
  { featureType: 'road', elementType: 'labels.text.fill', stylers: [{ color: textColors.label }] },
  { featureType: 'road.local', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
