import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { storeWorker } from '@/services/queries/workerQueries';
import type { ProfileUpdate, Worker } from '@/types/models';

export function useUpdateProfile(): UseMutationResult<Worker, Error, ProfileUpdate> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body) => unwrapResult(api.PATCH('/api/me', { body })),
    onSuccess: (worker) => storeWorker(queryClient, worker),
  });
}
