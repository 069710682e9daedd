import type { ReactElement } from 'react';

import { ChatView } from '@/components/chat/ChatView';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useJob } from '@/hooks/jobs/useJob';
import type { ScreenProps } from '@/types/navigation';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>): ReactElement {
  const jobQuery = useJob(route.params.jobId);

  if (jobQuery.data !== undefined) {
    return <ChatView job={jobQuery.data} onBack={navigation.goBack} />;
  }
  return (
    <Screen
      header={<ScreenHeader title="Chat" onBack={navigation.goBack} />}
      banner={<ConnectionBanner />}
    >
      <QueryFallback query={jobQuery} />
    </Screen>
  );
}
