import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Fieldhop" />}>
      <ErrorState
        title="Something went wrong"
        message="Your job and any unsent changes are safe on this phone."
        onRetry={onRetry}
      />
    </Screen>
  );
}
