import { create } from 'zustand';

import type { SessionState } from '@/services/session/sessionManager';

export const useSessionStore = create<SessionState>(() => ({ status: 'restoring' }));

export function setSessionState(state: SessionState): void {
  useSessionStore.setState(state, true);
}
