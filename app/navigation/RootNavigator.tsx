import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { FailureScreen } from '@/components/feedback/FailureScreen';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { SessionContext } from '@/hooks/useSession';
import { createQueryClient } from '@/services/queries/queryClient';
import { useSessionStore } from '@/stores/sessionStore';

import { AuthNavigator } from './AuthNavigator';
import { WorkerNavigator } from './WorkerNavigator';

const signedOutQueryClient = createQueryClient();

export function RootNavigator(): ReactElement {
  const { sessionManager } = useAppRuntime();
  const state = useSessionStore();

  if (state.status === 'signed_in') {
    return (
      <SessionContext value={state.session}>
        <QueryClientProvider client={state.session.queryClient}>
          <WorkerNavigator />
        </QueryClientProvider>
      </SessionContext>
    );
  }
  if (state.status === 'signed_out') {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <AuthNavigator />
      </QueryClientProvider>
    );
  }
  return <FailureScreen onRetry={() => void sessionManager.restoreSession()} />;
}
