import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationAccess } from '@/hooks/device/useNotificationAccess';
import { useUpdateProfile } from '@/hooks/worker/useUpdateProfile';
import { showErrorToast } from '@/stores/toastStore';

export function NotificationsRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const update = useUpdateProfile();
  const pendingValue = update.isPending ? update.variables.isAlertingEnabled : undefined;
  const value = pendingValue ?? isEnabled;
  const { permission } = useNotificationAccess();
  const enabledSubtitle =
    permission === 'denied' ? 'Blocked in your phone’s settings' : 'New offers and messages';

  function saveSetting(isAlertingEnabled: boolean): void {
    update.mutate(
      { isAlertingEnabled },
      { onError: (error) => showErrorToast(error, 'change notifications') },
    );
  }

  return (
    <SwitchRow
      icon="notifications"
      title="Notifications"
      subtitle={value ? enabledSubtitle : 'Offers still appear on Home'}
      value={value}
      disabled={update.isPending}
      onValueChange={saveSetting}
    />
  );
}
