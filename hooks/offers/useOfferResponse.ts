import { useMutation } from '@tanstack/react-query';

import { useCurrentJob } from '@/hooks/jobs/useJob';
import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { hasErrorCode, isRetryableError } from '@/services/api/apiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { storeJob } from '@/services/queries/jobQueries';
import { closeOffer, storeOffer } from '@/services/queries/offerQueries';
import { queryKeys } from '@/services/queries/queryKeys';
import type { Offer } from '@/types/models';
import { isJobActive } from '@/utils/jobState';

interface OfferResponse {
  /**
   * `assigned`: the offer's job is this worker's active job.
   * `unconfirmed`: the countdown ended after an accept that got no reply and may have won.
   */
  state: Offer['response'] | 'assigned' | 'unconfirmed';
  isAccepting: boolean;
  isDeclining: boolean;
  /** False for an offer that was declined before this screen opened. */
  hasDeclined: boolean;
  errorMessage: string | null;
  acceptOffer(): void;
  declineOffer(): void;
}

export function useOfferResponse(offer: Offer): OfferResponse {
  const { api, queryClient, statusOutbox } = useSession();
  const { data: currentJob, isError: isAssignmentUnknown } = useCurrentJob();
  const params = { path: { id: offer.id } };
  const mutationKey = [...queryKeys.offers, offer.id];

  const acceptMutation = useMutation({
    mutationKey,
    async mutationFn() {
      await statusOutbox.flush();
      return unwrapResult(api.POST('/api/offers/{id}/accept', { params }));
    },
    onSuccess(job) {
      playSuccessHaptic();
      closeOffer(queryClient, job.id, 'accepted');
      storeJob(queryClient, job);
    },
    onError(error) {
      playErrorHaptic();
      if (hasErrorCode(error, 'job_unavailable')) {
        closeOffer(queryClient, offer.jobId, 'taken');
      } else if (hasErrorCode(error, 'offer_expired')) {
        closeOffer(queryClient, offer.jobId, 'expired');
      } else if (isRetryableError(error)) {
        // The backend may have assigned the job although its reply was lost.
        void queryClient.invalidateQueries({ queryKey: queryKeys.currentJob });
      }
    },
  });

  const declineMutation = useMutation({
    mutationKey,
    mutationFn: () => unwrapResult(api.POST('/api/offers/{id}/decline', { params })),
    onSuccess: (declinedOffer) => storeOffer(queryClient, declinedOffer),
    onError: playErrorHaptic,
  });

  // Read from the client, because a second tap can arrive before the render that disables it.
  function isResponding(): boolean {
    return queryClient.isMutating({ mutationKey }) > 0;
  }

  function getState(): OfferResponse['state'] {
    if (currentJob?.id === offer.jobId) {
      return isJobActive(currentJob) ? 'assigned' : 'accepted';
    }
    if (
      offer.response === 'expired' &&
      isRetryableError(acceptMutation.error) &&
      isAssignmentUnknown
    ) {
      return 'unconfirmed';
    }
    // An accept that is in flight at the deadline may still win.
    return acceptMutation.isPending && offer.response !== 'taken' ? 'pending' : offer.response;
  }

  return {
    state: getState(),
    isAccepting: acceptMutation.isPending,
    isDeclining: declineMutation.isPending,
    hasDeclined: declineMutation.isSuccess,
    errorMessage:
      (acceptMutation.error && getErrorMessage(acceptMutation.error, 'accept this job')) ??
      (declineMutation.error && getErrorMessage(declineMutation.error, 'decline this offer')),
    acceptOffer() {
      if (!isResponding()) {
        declineMutation.reset();
        acceptMutation.mutate();
      }
    },
    declineOffer() {
      if (!isResponding()) {
        acceptMutation.reset();
        declineMutation.mutate();
      }
    },
  };
}
