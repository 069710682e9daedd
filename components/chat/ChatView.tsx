import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChatThread } from '@/hooks/chat/useChatThread';
import { useMarkMessagesRead } from '@/hooks/chat/useMarkMessagesRead';
import type { Job } from '@/types/models';

import { ChatClosedNotice } from './ChatClosedNotice';
import { ChatComposer } from './ChatComposer';
import { ChatMessages } from './ChatMessages';

export function ChatView({ job, onBack }: { job: Job; onBack: () => void }): ReactElement {
  const thread = useChatThread(job);
  useMarkMessagesRead(job, thread.query.isSuccess && !thread.query.isFetching);

  return (
    <Screen
      isScrollable={thread.rows.length === 0}
      header={
        <ScreenHeader
          title={job.customerFirstName}
          subtitle={`${job.category.name} · ${job.addressFull ?? job.addressArea}`}
          onBack={onBack}
        />
      }
      banner={<ConnectionBanner />}
      footer={thread.isOpen ? <ChatComposer job={job} /> : <ChatClosedNotice job={job} />}
    >
      <ChatMessages thread={thread} customerName={job.customerFirstName} />
    </Screen>
  );
}
