import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSignOut } from '@/hooks/auth/useEndSession';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { usePendingMessages, usePendingStatusChanges } from '@/hooks/useOutboxEntries';
import { useServerStatus, useWorker } from '@/hooks/worker/useWorker';
import { getSignOutMessage } from '@/utils/signOutMessages';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { sessionManager } = useAppRuntime();
  const { email } = useWorker();
  const serverStatus = useServerStatus();
  const unsentCount = usePendingStatusChanges().length + usePendingMessages().length;
  const signOut = useSignOut();
  const isLocalOnly = signOut.isError;

  function cancelSignOut(): void {
    // A request in flight cannot be withdrawn.
    if (!signOut.isPending) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={isLocalOnly ? 'Can’t reach Fieldhop' : 'Sign out?'}
      message={getSignOutMessage({ email, serverStatus, unsentCount, isLocalOnly })}
      confirmLabel={isLocalOnly ? 'Sign out on this phone' : 'Yes, sign out'}
      cancelLabel="Stay signed in"
      isLoading={signOut.isPending}
      onConfirm={() => (isLocalOnly ? sessionManager.endSession() : signOut.mutate())}
      onCancel={cancelSignOut}
    />
  );
}
