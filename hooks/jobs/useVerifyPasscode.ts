import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { invalidateJob, patchCachedJob, storeJob } from '@/services/queries/jobQueries';
import type { OtpType } from '@/utils/jobState';

export function useVerifyPasscode(
  jobId: string,
  otpType: OtpType,
): UseMutationResult<void, Error, string> {
  const { api, queryClient, statusOutbox } = useSession();

  return useMutation({
    async mutationFn(code) {
      await statusOutbox.flush();
      const request = api.POST('/api/jobs/{id}/otp', {
        params: { path: { id: jobId } },
        body: { otpType, code },
      });
      storeJob(queryClient, await unwrapResult(request));
    },
    onSuccess: playSuccessHaptic,
    onError(error) {
      playErrorHaptic();
      const attemptsRemaining =
        error instanceof ApiError ? error.problem?.attemptsRemaining : undefined;
      if (attemptsRemaining !== undefined) {
        patchCachedJob(queryClient, jobId, () => ({ attemptsRemaining }));
      }
      // The job may be locked or cancelled, or the code accepted and only its reply lost.
      if (!hasErrorCode(error, 'otp_incorrect')) {
        invalidateJob(queryClient, jobId);
      }
    },
  });
}
