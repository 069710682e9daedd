import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ActiveJobView } from '@/components/jobs/ActiveJobView';
import { FinishedJobView } from '@/components/jobs/FinishedJobView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentJob } from '@/hooks/jobs/useJob';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { isJobActive } from '@/utils/jobState';

export function JobScreen(): ReactElement {
  const navigation = useAppNavigation();
  const jobQuery = useCurrentJob();
  const job = jobQuery.data;

  if (job) {
    // A new key scrolls back to the top, where the new step or the lock is shown.
    const viewKey = `${job.id} ${job.state} ${job.lockedAt}`;
    return isJobActive(job) ? (
      <ActiveJobView key={viewKey} job={job} onRefresh={jobQuery.refetch} />
    ) : (
      <FinishedJobView job={job} />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Job" subtitle="Your active job, step by step" />}
      banner={<ConnectionBanner />}
      onRefresh={jobQuery.refetch}
    >
      {job === undefined ? (
        <QueryFallback query={jobQuery} />
      ) : (
        <EmptyState
          icon="briefcase-outline"
          title="No active job"
          message="Accept an offer and its address, route and timer appear here."
          action={{
            label: 'See offers',
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      )}
    </Screen>
  );
}
