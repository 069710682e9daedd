import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { dismissCurrentJob } from '@/services/queries/jobQueries';

/** Returns a function that clears the finished job from the Job tab and opens Home. */
export function useDismissJob(): () => void {
  const { queryClient } = useSession();
  const navigation = useAppNavigation();

  return () => {
    dismissCurrentJob(queryClient);
    navigation.navigate('Tabs', { screen: 'Home' });
  };
}
