import { useMutation } from '@tanstack/react-query';

import { useNotificationAccess } from '@/hooks/device/useNotificationAccess';
import { useServices } from '@/hooks/useAppRuntime';
import { useSession } from '@/hooks/useSession';
import { useWorker } from '@/hooks/worker/useWorker';
import { unwrapResult } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import {
  canReadPosition,
  refreshAccessLevel,
  requestLocationPermissions,
} from '@/services/location/locationAccess';
import { readPosition } from '@/services/location/readPosition';
import { storeWorker } from '@/services/queries/workerQueries';
import { showErrorToast } from '@/stores/toastStore';

const NO_POSITION_MESSAGE = 'Couldn’t find your location. Try near a window or outside.';

interface OnlineToggle {
  isGoingOnline: boolean;
  /** Why the latest attempt to go online failed. Missing location access has its own notice. */
  failureMessage: string | null;
  goOnline(): void;
  goOffline(): void;
}

export function useOnlineToggle(): OnlineToggle {
  const { location } = useServices();
  const { api, queryClient, statusOutbox, locationReporter } = useSession();
  const { status } = useWorker();
  const notificationAccess = useNotificationAccess();

  async function requestOnlineStatus(): Promise<'online' | 'no_access' | 'no_position'> {
    if ((await refreshAccessLevel(location, queryClient)) === 'undetermined') {
      await requestLocationPermissions(location);
    }
    if (!canReadPosition(await refreshAccessLevel(location, queryClient))) {
      return 'no_access';
    }
    if (notificationAccess.permission === 'undetermined') {
      await notificationAccess.requestPermission();
    }
    const position = await readPosition(location);
    if (position === null) {
      return 'no_position';
    }
    // A queued go-offline that was sent afterwards would undo this change.
    await statusOutbox.flush();
    await locationReporter.uploadPosition(position);
    const request = api.PUT('/api/me/status', { body: { status: 'online' } });
    storeWorker(queryClient, await unwrapResult(request));
    return 'online';
  }

  const mutation = useMutation({
    mutationFn: requestOnlineStatus,
    onSettled: (outcome) => (outcome === 'online' ? playSuccessHaptic() : playErrorHaptic()),
  });

  function getFailureMessage(): string | null {
    if (mutation.error !== null) {
      return getErrorMessage(mutation.error, 'go online');
    }
    return mutation.data === 'no_position' ? NO_POSITION_MESSAGE : null;
  }

  return {
    isGoingOnline: mutation.isPending,
    failureMessage: getFailureMessage(),
    goOnline: mutation.mutate,
    goOffline() {
      if (status === 'busy') {
        showErrorToast(new ApiError('worker_busy'));
        return;
      }
      mutation.reset();
      statusOutbox.enqueue({ type: 'go_offline' }).catch(showErrorToast);
    },
  };
}
