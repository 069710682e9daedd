import * as Location from 'expo-location';

import type { LocationAccess, LocationService } from '@/services/appServices';
import type { Position } from '@/types/geo';

const MIN_HEADING_SPEED_METERS_PER_SECOND = 0.5;
const WATCH_INTERVAL_MS = 2000;
const WATCH_DISTANCE_METERS = 5;

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // With network location off, Android would otherwise show a dialog on every request.
  mayShowUserSettingsDialog: false,
};

export function toPosition({ coords }: Location.LocationObject): Position {
  const { latitude, longitude, heading, speed } = coords;
  // An unknown heading is -1 on iOS. On Android it is 0, so only the speed tells it from north.
  const isMoving = (speed ?? 0) >= MIN_HEADING_SPEED_METERS_PER_SECOND;
  const hasHeading = isMoving && heading !== null && heading >= 0;
  return { lat: latitude, lng: longitude, headingDegrees: hasHeading ? heading : null };
}

async function getPermission(): Promise<LocationAccess['permission']> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!foreground.granted) return 'denied';

  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'background' : 'foreground';
}

async function getAccess(): Promise<LocationAccess> {
  return {
    permission: await getPermission(),
    isServiceEnabled: await Location.hasServicesEnabledAsync(),
  };
}

export const locationService: LocationService = {
  getAccess,
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },
  async getCurrentPosition() {
    return toPosition(await Location.getCurrentPositionAsync(POSITION_OPTIONS));
  },
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        ...POSITION_OPTIONS,
        timeInterval: WATCH_INTERVAL_MS,
        distanceInterval: WATCH_DISTANCE_METERS,
      },
      (location) => listener(toPosition(location)),
    );
    return () => subscription.remove();
  },
};
