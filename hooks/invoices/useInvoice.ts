import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { getInvoiceQuery } from '@/services/queries/earningsQueries';
import type { Invoice } from '@/types/models';

export function useInvoice(jobId: string): UseQueryResult<Invoice> {
  return useQuery(getInvoiceQuery(useSession(), jobId));
}
