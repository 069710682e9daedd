import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useAccessLevel } from '@/hooks/device/useLocationAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { canReadPosition } from '@/services/location/locationAccess';

/** Says why there is no position. */
export function PositionNotice(): ReactElement {
  const navigation = useAppNavigation();
  const accessLevel = useAccessLevel();

  if (accessLevel === undefined || canReadPosition(accessLevel)) {
    return <SummaryRow title="Finding your position…" subtitle="GPS can be slow indoors." />;
  }
  return (
    <SummaryRow
      title="Location needed"
      titleColor="warning"
      subtitle="It shows your route."
      trailing={
        <Button
          label="Turn on"
          aria-label="Turn on location"
          variant="warning"
          isCompact
          onPress={() => navigation.navigate('LocationAccess')}
        />
      }
    />
  );
}
