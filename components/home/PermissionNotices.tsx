import type { ReactElement } from 'react';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAccessLevel } from '@/hooks/device/useLocationAccess';
import { useNotificationAccess } from '@/hooks/device/useNotificationAccess';
import { useUpgradeLocationAccess } from '@/hooks/device/useUpgradeLocationAccess';
import { useServices } from '@/hooks/useAppRuntime';
import { useWorker } from '@/hooks/worker/useWorker';

/** While the worker is online, the line under the toggle reports missing access instead. */
export function LocationNotice(): ReactElement | null {
  const { status } = useWorker();
  const accessLevel = useAccessLevel();
  const upgradeAccess = useUpgradeLocationAccess();

  if (status !== 'offline' || (accessLevel !== 'denied' && accessLevel !== 'services_off')) {
    return null;
  }
  return (
    <NoticeCard
      icon="location"
      title="Location needed to receive nearby jobs"
      message={
        accessLevel === 'services_off' ? 'Location is switched off on this phone.' : undefined
      }
      action={{ label: 'Open settings', onPress: upgradeAccess }}
    />
  );
}

export function NotificationNotice(): ReactElement | null {
  const { systemSettings } = useServices();
  const { status, isAlertingEnabled } = useWorker();
  const { permission, requestPermission } = useNotificationAccess();
  // An offline worker gets the prompt on going online.
  const needsPrompt = permission === 'undetermined' && status !== 'offline';

  if (!isAlertingEnabled || (permission !== 'denied' && !needsPrompt)) {
    return null;
  }
  return (
    <NoticeCard
      icon="notifications-off"
      title="Notifications are off"
      message="You’ll only see new offers while Fieldhop is open."
      action={{
        label: 'Turn on notifications',
        variant: 'tinted',
        onPress: needsPrompt ? requestPermission : systemSettings.openAppSettings,
      }}
    />
  );
}
