import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import type { Extension } from '@/types/models';
import { formatTime } from '@/utils/dateFormats';
import type { RunningJob } from '@/utils/jobState';
import { formatCountdown } from '@/utils/measurements';

const APPEARANCE_BY_STATE = {
  pending: { icon: 'hourglass-outline', tone: 'warning', badgeLabel: 'Pending' },
  approved: { icon: 'checkmark-circle', tone: 'success', badgeLabel: 'Approved' },
  rejected: { icon: 'close-circle', tone: 'danger', badgeLabel: 'Rejected' },
} as const;

/** `deadlineMs` is on the device clock. */
function ExpiryCountdown({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const remainingMs = deadlineMs - useNow(millisecondsInSecond);

  // Only the backend knows the result: the customer may have approved while the phone was offline.
  if (remainingMs <= 0) {
    return <>The time to answer is up. Waiting for the result.</>;
  }
  return (
    <>
      You can keep working. With no answer, this request is rejected in{' '}
      <AppText variant="label" color="warning">
        {formatCountdown(remainingMs)}
      </AppText>
      .
    </>
  );
}

interface ExtensionStatusCardProps {
  job: RunningJob;
  extension: Extension;
}

export function ExtensionStatusCard({ job, extension }: ExtensionStatusCardProps): ReactElement {
  const { state, minutes, createdAt, expiresAt } = extension;
  const titleByState = {
    pending: `Waiting for ${job.customerFirstName}`,
    approved: `${job.customerFirstName} agreed`,
    rejected: 'No extra time',
  };
  useAnnouncement(titleByState[state]);

  return (
    <NoticeCard
      {...APPEARANCE_BY_STATE[state]}
      title={titleByState[state]}
      message={`${minutes} min · sent ${formatTime(createdAt)}`}
    >
      <Divider />
      <AppText variant="secondary" color="label">
        {state === 'pending' && (
          <ExpiryCountdown deadlineMs={Date.parse(expiresAt) - job.clockOffsetMs} />
        )}
        {state === 'approved' && `Your paid-time limit is now ${job.maxBillableMinutes} min.`}
        {state === 'rejected' &&
          `Your paid-time limit stays at ${job.maxBillableMinutes} min. Time after that is unpaid.`}
      </AppText>
    </NoticeCard>
  );
}
