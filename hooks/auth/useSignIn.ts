import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { unwrapResult } from '@/services/api/apiClient';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';

/** Exchanges the code that was sent to `email` for a session. */
export function useSignIn(email: string): UseMutationResult<void, Error, string> {
  const { publicApi, sessionManager } = useAppRuntime();
  return useMutation({
    async mutationFn(code) {
      const request = publicApi.POST('/api/auth/sessions', { body: { email, code } });
      await sessionManager.startSession(await unwrapResult(request));
    },
    onSuccess: playSuccessHaptic,
    onError: playErrorHaptic,
  });
}
