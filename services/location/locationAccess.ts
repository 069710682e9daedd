import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import type { LocationAccess, LocationService } from '@/services/appServices';
import { queryKeys } from '@/services/queries/queryKeys';

const ACCESS_KEY = [...queryKeys.device, 'locationAccess'];

export type AccessLevel = LocationAccess['permission'] | 'services_off';

/** With location services off, iOS reports the permission as denied, so the switch comes first. */
export function getAccessLevel({ permission, isServiceEnabled }: LocationAccess): AccessLevel {
  return isServiceEnabled ? permission : 'services_off';
}

export function canReadPosition(level: AccessLevel): boolean {
  return level === 'foreground' || level === 'background';
}

export function getLocationAccessQuery(location: LocationService): UseQueryOptions<LocationAccess> {
  return { queryKey: ACCESS_KEY, queryFn: () => location.getAccess() };
}

/** Reads the access from the phone and publishes it to the screens. */
export async function refreshAccessLevel(
  location: LocationService,
  queryClient: QueryClient,
): Promise<AccessLevel> {
  const access = await location.getAccess();
  queryClient.setQueryData(ACCESS_KEY, access);
  return getAccessLevel(access);
}

/** Both platforms show the background prompt only after the foreground permission is granted. */
export async function requestLocationPermissions(location: LocationService): Promise<void> {
  const { permission } = await location.requestForegroundPermission();
  if (permission === 'foreground') {
    await location.requestBackgroundPermission();
  }
}
