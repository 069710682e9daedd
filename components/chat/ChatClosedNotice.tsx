import type { ReactElement } from 'react';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Job } from '@/types/models';

export function ChatClosedNotice({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <NoticeCard
      tone="neutral"
      icon="lock-closed"
      title="This chat is closed"
      message={
        job.state === 'cancelled'
          ? 'The job was cancelled.'
          : 'Chats close 24 hours after the job is completed.'
      }
      action={{
        label: 'Contact support',
        variant: 'outline',
        onPress: () => navigation.navigate('NewTicket', { category: 'other', jobId: job.id }),
      }}
    />
  );
}
