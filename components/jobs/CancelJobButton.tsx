import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useTransitionQueue } from '@/hooks/jobs/useJobTransitions';
import type { Job } from '@/types/models';

import { ReasonSheet } from './ReasonSheet';

const SUGGESTED_REASONS = [
  'Customer isn’t there',
  'Vehicle trouble',
  'Can’t reach the site',
  'Site isn’t safe',
];

export function CancelJobButton({ job }: { job: Job }): ReactElement {
  const { queueTransition, isStoring } = useTransitionQueue(job);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label="Cancel job"
        isLoading={isStoring}
        variant="dangerText"
        onPress={() => setIsSheetVisible(true)}
      />
      <ReasonSheet
        isVisible={isSheetVisible}
        title="Cancel this job?"
        message={`We’ll tell ${job.customerFirstName} why. This can’t be undone.`}
        suggestedReasons={SUGGESTED_REASONS}
        confirmLabel="Cancel this job"
        isDestructive
        onConfirm={(reason) => queueTransition({ state: 'cancelled', reason })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
