import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DevButton } from '../fakes/DevButton';
import type { FakeNotifications } from '../fakes/fakeNotifications';
import { DevSection } from './DevSection';

const PERMISSION_OPTIONS = [
  { permission: 'undetermined', label: 'Not asked' },
  { permission: 'denied', label: 'Denied' },
  { permission: 'granted', label: 'Allowed' },
] as const;

interface NotificationControlsProps {
  notifications: FakeNotifications;
  onTap: () => void;
}

export function NotificationControls({
  notifications,
  onTap,
}: NotificationControlsProps): ReactElement {
  const state = useStore(notifications.store);

  return (
    <>
      <DevSection title="Notification permission">
        {PERMISSION_OPTIONS.map(({ permission, label }) => (
          <DevButton
            key={permission}
            label={label}
            isHighlighted={state.permission === permission}
            onPress={() => notifications.setPermission(permission)}
          />
        ))}
      </DevSection>
      <DevSection
        title="Notifications"
        detail={state.shownAlerts.length > 0 ? 'Click one to open it.' : 'None yet.'}
      >
        {[...state.shownAlerts].reverse().map((alert, index) => (
          <DevButton
            key={index}
            label={`${alert.title}\n${alert.body}`}
            onPress={() => {
              onTap();
              notifications.tapNotification(alert);
            }}
          />
        ))}
      </DevSection>
    </>
  );
}
