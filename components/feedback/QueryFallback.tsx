import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { getErrorMessage } from '@/services/api/errorMessages';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): Promise<unknown> };
}

/** Render while `query.data` is undefined. Cached data stays on screen when a refetch fails. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  if (query.error === null) {
    return <SkeletonList />;
  }
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}
