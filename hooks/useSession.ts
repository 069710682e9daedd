import { createContext, useContext } from 'react';

import type { WorkerSession } from '@/services/session/workerSession';

export const SessionContext = createContext<WorkerSession | null>(null);

export function useSession(): WorkerSession {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession requires a SessionContext provider, which exists after sign-in');
  }
  return session;
}
