import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useLocationAccess } from '@/hooks/device/useLocationAccess';
import { canReadPosition } from '@/hooks/jobs/useWatchedPosition';
import { useServices } from '@/hooks/useAppRuntime';

/** Says why there is no position, with the action that restores it. */
export function PositionNotice(): ReactElement {
  const { location, systemSettings } = useServices();
  const { data: access, refetch } = useLocationAccess();

  async function requestPermission(): Promise<void> {
    await location.requestForegroundPermission();
    await refetch();
  }

  if (access === undefined || canReadPosition(access)) {
    return <SummaryRow title="Finding your position…" subtitle="GPS can be slow indoors." />;
  }
  const canPrompt = access.isServiceEnabled && access.permission === 'undetermined';
  const openSettings = access.isServiceEnabled
    ? systemSettings.openAppSettings
    : systemSettings.openLocationSettings;

  return (
    <SummaryRow
      title={access.isServiceEnabled ? 'Location needed' : 'Location is off'}
      titleColor="warning"
      subtitle="It shows your route."
      trailing={
        <Button
          label={canPrompt ? 'Allow location' : 'Open settings'}
          variant="warning"
          isCompact
          onPress={canPrompt ? requestPermission : openSettings}
        />
      }
    />
  );
}
