import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * Invalidates the queries under `queryKey`, a constant, whenever the screen gains focus. It is for
 * data that changes without a socket event: a payout being paid, or a new rating.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      // cancelRefetch: false reuses the request that mounting has just started.
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
