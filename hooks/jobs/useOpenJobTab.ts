import { useCallback } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Returns a function that closes every stacked screen and shows the Job tab. */
export function useOpenJobTab(): () => void {
  const navigation = useAppNavigation();
  return useCallback(
    () => navigation.navigate('Tabs', { screen: 'Job' }, { pop: true }),
    [navigation],
  );
}
