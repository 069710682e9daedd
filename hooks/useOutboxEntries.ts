import { useStore } from 'zustand';

import type { PendingMessage } from '@/services/outbox/chatMessages';
import type { StatusChange } from '@/services/outbox/statusChanges';

import { useSession } from './useSession';

export function usePendingStatusChanges(): StatusChange[] {
  return useStore(useSession().statusOutbox.store, (state) => state.entries);
}

export function usePendingMessages(): PendingMessage[] {
  return useStore(useSession().chatOutbox.store, (state) => state.entries);
}
