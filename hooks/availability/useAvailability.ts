import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { Availability } from '@/types/models';

export function useAvailability(): UseQueryResult<Availability> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.availability,
    queryFn: () => unwrapResult(api.GET('/api/availability')),
  });
}
