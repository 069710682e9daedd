import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useSignOut } from '@/hooks/auth/useEndSession';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { usePendingMessages, usePendingStatusChanges } from '@/hooks/useOutboxEntries';
import { useServerStatus, useWorker } from '@/hooks/worker/useWorker';
import { getSignOutMessage } from '@/utils/signOutMessages';

const FAILURE_TITLE = 'Can’t reach Fieldhop';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { sessionManager } = useAppRuntime();
  const { email } = useWorker();
  const serverStatus = useServerStatus();
  const unsentCount = usePendingStatusChanges().length + usePendingMessages().length;
  const { mutate: signOut, isPending } = useSignOut();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? FAILURE_TITLE : null);

  function cancelSignOut(): void {
    // A request in flight cannot be withdrawn.
    if (!isPending) {
      onClose();
    }
  }

  // The first button always contacts the backend, so a double tap never signs out locally.
  return (
    <BottomSheet
      isVisible
      title={hasFailed ? FAILURE_TITLE : 'Sign out?'}
      onClose={cancelSignOut}
      footer={
        <>
          <Button
            variant={hasFailed ? 'primary' : 'danger'}
            label={hasFailed ? 'Try again' : 'Yes, sign out'}
            isLoading={isPending}
            onPress={() => signOut(undefined, { onError: () => setHasFailed(true) })}
          />
          <Button
            variant={hasFailed ? 'danger' : 'outline'}
            label={hasFailed ? 'Sign out on this phone' : 'Stay signed in'}
            disabled={isPending}
            onPress={hasFailed ? sessionManager.endSession : onClose}
          />
        </>
      }
    >
      <AppText color="label">
        {getSignOutMessage({ email, serverStatus, unsentCount, isLocalOnly: hasFailed })}
      </AppText>
    </BottomSheet>
  );
}
