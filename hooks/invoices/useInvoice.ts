import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { Invoice } from '@/types/models';

export function useInvoice(jobId: string): UseQueryResult<Invoice> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.invoices, jobId],
    queryFn: () =>
      unwrapResult(api.GET('/api/jobs/{id}/invoice', { params: { path: { id: jobId } } })),
  });
}
