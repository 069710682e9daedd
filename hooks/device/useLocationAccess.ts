import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useAppRuntime';
import type { LocationAccess } from '@/services/appServices';
import { queryKeys } from '@/services/queries/queryKeys';

/** Read again on each return to the foreground. Call `refetch` after a permission prompt. */
export function useLocationAccess(): UseQueryResult<LocationAccess> {
  const { location } = useServices();
  return useQuery({
    queryKey: [...queryKeys.device, 'locationAccess'],
    queryFn: () => location.getAccess(),
  });
}
