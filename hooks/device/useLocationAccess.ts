import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useAppRuntime';
import type { LocationAccess } from '@/services/appServices';
import {
  getAccessLevel,
  getLocationAccessQuery,
  type AccessLevel,
} from '@/services/location/locationAccess';

/** Read again on each return to the foreground. Call `refetch` after a permission prompt. */
export function useLocationAccess(): UseQueryResult<LocationAccess> {
  return useQuery(getLocationAccessQuery(useServices().location));
}

export function useAccessLevel(): AccessLevel | undefined {
  const { data: access } = useLocationAccess();
  return access && getAccessLevel(access);
}
