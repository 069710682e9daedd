import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * Invalidates the queries under `queryKey`, a constant, whenever the screen gains focus. It is for
 * data that changes without a socket event: a payout being paid, or a new rating.
 * Returns the same invalidation for pull to refresh, so that related queries stay consistent.
 */
export function useRefetchOnFocus(queryKey: QueryKey): () => Promise<void> {
  const queryClient = useQueryClient();
  const refetchQueries = useCallback(
    // cancelRefetch: false reuses the request that mounting has just started.
    () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    [queryClient, queryKey],
  );
  useFocusEffect(useCallback(() => void refetchQueries(), [refetchQueries]));
  return refetchQueries;
}
