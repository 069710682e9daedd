import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useAppRuntime';
import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { formatIsoDate } from '@/utils/dateFormats';
import { ensureByteOrderMark } from '@/utils/earningsExport';
import type { DayRange } from '@/utils/earningsPeriods';
import { getDeviceTimeZone } from '@/utils/locale';

/** Downloads the CSV for a range of days and opens the share sheet. */
export function useExportEarnings(): UseMutationResult<void, Error, DayRange> {
  const { api } = useSession();
  const { fileSharing } = useServices();
  return useMutation({
    async mutationFn({ firstDay, lastDay }) {
      const from = formatIsoDate(firstDay);
      const to = formatIsoDate(lastDay);
      const query = { from, to, timeZone: getDeviceTimeZone() };
      const csv = await unwrapResult(
        api.GET('/api/earnings/export', { params: { query }, parseAs: 'text' }),
      );
      await fileSharing.shareCsv({
        fileName: `earnings-${from}-to-${to}.csv`,
        content: ensureByteOrderMark(csv),
      });
    },
  });
}
