import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult, type ApiClient } from '@/services/api/apiClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { Category } from '@/types/models';

async function fetchCategories(api: ApiClient, cursor?: string): Promise<Category[]> {
  const { items, nextCursor } = await unwrapResult(
    api.GET('/api/categories', { params: { query: { cursor } } }),
  );
  return nextCursor === null ? items : [...items, ...(await fetchCategories(api, nextCursor))];
}

/** Every service category, sorted by name. */
export function useCategories(): UseQueryResult<Category[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.categories,
    async queryFn() {
      const categories = await fetchCategories(api);
      return categories.sort((left, right) => left.name.localeCompare(right.name));
    },
  });
}
