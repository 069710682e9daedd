import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useTransitionQueue } from '@/hooks/jobs/useJobTransitions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Job } from '@/types/models';
import { getDueOtpType } from '@/utils/jobState';

export function NextStepButton({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  const { queueTransition, isStoring } = useTransitionQueue(job);
  const otpType = getDueOtpType(job);
  const isLocked = job.lockedAt !== null;

  async function startNavigation(): Promise<void> {
    await queueTransition({ state: 'en_route' });
    navigation.navigate('Route', { jobId: job.id });
  }

  if (otpType === null) {
    return (
      <Button label="Navigate" icon="navigate" isLoading={isStoring} onPress={startNavigation} />
    );
  }
  return (
    <Button
      label={`Enter ${otpType} code`}
      icon={isLocked ? 'lock-closed' : 'keypad'}
      disabled={isLocked}
      onPress={() => navigation.navigate('Passcode', { jobId: job.id, otpType })}
    />
  );
}
