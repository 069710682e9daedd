import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useAppRuntime';
import type { NotificationPermission } from '@/services/appServices';
import { queryKeys } from '@/services/queries/queryKeys';

interface NotificationAccess {
  /** Read again on each return to the foreground. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<void>;
}

export function useNotificationAccess(): NotificationAccess {
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: [...queryKeys.device, 'notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });

  return {
    permission,
    async requestPermission() {
      await notifications.requestPermission();
      await refetch();
    },
  };
}
