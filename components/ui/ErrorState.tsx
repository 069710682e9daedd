import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  message: string;
  onRetry: () => unknown;
  title?: string;
  isRetrying?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  title = 'Couldn’t load this',
  isRetrying,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
