import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { watchQueryData } from '@/services/queries/queryClient';

/**
 * Reads cached data that exists on this phone only. Unlike useQuery it updates synchronously,
 * which a controlled TextInput needs to keep its caret.
 */
export function useLocalQueryData<Data>(queryKey: QueryKey, isEnabled = true): Data | undefined {
  const queryClient = useQueryClient();
  return useSyncExternalStore(
    (onChange) => watchQueryData(queryClient, queryKey, onChange),
    () => (isEnabled ? queryClient.getQueryData<Data>(queryKey) : undefined),
  );
}
