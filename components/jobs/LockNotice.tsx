import type { ReactElement } from 'react';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Job } from '@/types/models';
import { MAX_PASSCODE_ATTEMPTS } from '@/utils/jobState';

/** Explains that an active job is locked, or why the back office unlocked it. */
export function LockNotice({ job }: { job: Job }): ReactElement | null {
  const navigation = useAppNavigation();
  const { lockedAt, lockTicketId, backOfficeReason } = job;

  if (lockedAt !== null) {
    return (
      <NoticeCard
        icon="lock-closed"
        tone="danger"
        title="Job locked"
        message={`The code was wrong ${MAX_PASSCODE_ATTEMPTS} times, so we opened a support ticket. You can enter it again once support unlocks the job.`}
        action={
          lockTicketId === null
            ? undefined
            : {
                label: 'View ticket',
                onPress: () => navigation.navigate('Ticket', { ticketId: lockTicketId }),
              }
        }
      />
    );
  }
  if (backOfficeReason !== null) {
    return (
      <NoticeCard
        icon="lock-open"
        tone="success"
        title="Support unlocked this job"
        message={backOfficeReason}
      />
    );
  }
  return null;
}
