import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { usePendingMessages, usePendingStatusChanges } from '@/hooks/useOutboxEntries';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { formatCount } from '@/utils/text';

/** For the screens before sign-in, which have no outbox. */
export function NetworkBanner({ waitingText }: { waitingText?: string }): ReactElement | null {
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const isSlow = useConnectivityStore((state) => state.slowRequestCount > 0);
  const isFocused = useIsFocused();

  // Every mounted screen has a banner, and only the visible one should announce itself.
  if (!isFocused) {
    return null;
  }
  if (!isConnected) {
    const message = waitingText ? `No connection · ${waitingText}` : 'No connection';
    return <Banner icon="cloud-offline-outline" message={message} />;
  }
  return isSlow ? (
    <Banner tone="primary" icon="hourglass-outline" message="Slow connection · still trying" />
  ) : null;
}

function getWaitingText(changeCount: number, messageCount: number): string {
  if (changeCount + messageCount === 0) {
    return 'showing saved data';
  }
  return `${formatCount(changeCount + messageCount, changeCount > 0 ? 'change' : 'message')} waiting`;
}

/** Goes in the `banner` slot of every signed-in screen. */
export function ConnectionBanner(): ReactElement {
  const changeCount = usePendingStatusChanges().length;
  const messageCount = usePendingMessages().length;
  return <NetworkBanner waitingText={getWaitingText(changeCount, messageCount)} />;
}
