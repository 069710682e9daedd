import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useSession } from '@/hooks/useSession';
import { unwrapResult, type ApiClient } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/apiError';
import { playErrorHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';

type EndSessionMutation = UseMutationResult<void, Error, void>;

function useEndSession(revokeSession: (api: ApiClient) => Promise<void>): EndSessionMutation {
  const { sessionManager } = useAppRuntime();
  const { api, socket, reconnectSocket } = useSession();

  return useMutation({
    async mutationFn() {
      // The backend closes a revoked session's socket, which the app would treat as an expiry.
      socket.disconnect();
      try {
        await revokeSession(api);
      } catch (error) {
        reconnectSocket();
        throw error;
      }
      await sessionManager.endSession();
    },
    onError: playErrorHaptic,
  });
}

async function deleteCurrentSession(api: ApiClient): Promise<void> {
  try {
    await unwrapResult(api.DELETE('/api/auth/sessions/current'));
  } catch (error) {
    // A 401 means that the backend has already revoked the session.
    if (!hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
  }
}

async function deleteAccount(api: ApiClient): Promise<void> {
  await unwrapResult(api.DELETE('/api/me'));
  showToast({ tone: 'success', icon: 'checkmark-circle', title: 'Your account was deleted' });
}

export function useSignOut(): EndSessionMutation {
  return useEndSession(deleteCurrentSession);
}

export function useDeleteAccount(): EndSessionMutation {
  return useEndSession(deleteAccount);
}
