import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { playSuccessHaptic } from '@/services/haptics';
import { invalidateJob, patchCachedJob } from '@/services/queries/jobQueries';
import type { Extension, ExtensionOption } from '@/types/models';

export function useRequestExtension(
  jobId: string,
): UseMutationResult<Extension, Error, ExtensionOption> {
  const { api, queryClient } = useSession();

  return useMutation({
    mutationFn: ({ minutes }) =>
      unwrapResult(
        api.POST('/api/jobs/{id}/extensions', {
          params: { path: { id: jobId } },
          body: { minutes },
        }),
      ),
    onSuccess(extension) {
      playSuccessHaptic();
      // `job:update` can arrive first, and may already hold the customer's decision.
      patchCachedJob(queryClient, jobId, ({ extensions }) =>
        extensions.some(({ id }) => id === extension.id)
          ? {}
          : { extensions: [extension, ...extensions] },
      );
    },
    // The request may exist although its reply was lost.
    onError: () => invalidateJob(queryClient, jobId),
  });
}
