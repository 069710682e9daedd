import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { invalidateJob, patchCachedJob } from '@/services/queries/jobQueries';
import type { Job } from '@/types/models';

/** `isThreadCurrent` is false while the screen may lack a message that the backend has. */
export function useMarkMessagesRead(job: Job, isThreadCurrent: boolean): void {
  const { api, queryClient } = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useAppState() !== 'background';
  const { mutate: markMessagesRead } = useMutation({
    mutationFn: () =>
      unwrapResult(api.POST('/api/jobs/{id}/messages/read', { params: { path: { id: job.id } } })),
    onSuccess() {
      patchCachedJob(queryClient, job.id, () => ({ unreadMessageCount: 0 }));
      // Another message may have arrived since the backend handled the request.
      invalidateJob(queryClient, job.id);
    },
  });

  const shouldMarkRead =
    isFocused && isInForeground && isThreadCurrent && job.unreadMessageCount > 0;
  // job.serverTime changes with each refetch, which retries a failed request after a reconnect.
  useEffect(() => {
    if (shouldMarkRead) {
      markMessagesRead();
    }
  }, [shouldMarkRead, job.serverTime, markMessagesRead]);
}
