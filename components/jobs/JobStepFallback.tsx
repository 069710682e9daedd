import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Job } from '@/types/models';

interface JobStepFallbackProps {
  title: string;
  jobQuery: UseQueryResult<Job>;
  /** Called once the job has loaded. It waits for focus, so a form on top keeps its text. */
  onRedirect: () => void;
}

/** Replaces a step's screen while its job is loading, or once the step no longer applies. */
export function JobStepFallback({
  title,
  jobQuery,
  onRedirect,
}: JobStepFallbackProps): ReactElement {
  const navigation = useAppNavigation();
  const isLoaded = jobQuery.data !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (isLoaded) {
        onRedirect();
      }
    }, [isLoaded, onRedirect]),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      banner={<ConnectionBanner />}
    >
      {!isLoaded && <QueryFallback query={jobQuery} />}
    </Screen>
  );
}
