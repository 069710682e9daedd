import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { unwrapResult } from '@/services/api/apiClient';
import { playErrorHaptic } from '@/services/haptics';

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  const { publicApi } = useAppRuntime();
  return useMutation({
    mutationFn: (email) => unwrapResult(publicApi.POST('/api/auth/codes', { body: { email } })),
    onError: playErrorHaptic,
  });
}
