import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { deleteDateOverride, saveDateOverride } from '@/services/queries/availabilityQueries';
import type { DateOverride } from '@/utils/workingHours';

interface DateOverrideChange {
  type: 'save' | 'delete';
  override: DateOverride;
}

export function useDateOverrideChange(): UseMutationResult<void, Error, DateOverrideChange> {
  const session = useSession();
  return useMutation({
    mutationFn: ({ type, override }) =>
      type === 'save'
        ? saveDateOverride(session, override)
        : deleteDateOverride(session, override.date),
    onSuccess: playSuccessHaptic,
    onError: playErrorHaptic,
  });
}
