import type { ReactElement } from 'react';

import { SummaryRow } from '@/components/ui/SummaryRow';

export function LocationReasons(): ReactElement {
  return (
    <>
      <SummaryRow
        icon="navigate"
        title="Jobs near you"
        subtitle="Fieldhop uses your location to offer you nearby jobs and guide you to them."
      />
      <SummaryRow
        icon="phone-portrait"
        title="With the phone in your pocket"
        subtitle="While you’re online or on a job, it’s sent even when the app is closed or not in use. Choose “Always” or “Allow all the time”."
      />
      <SummaryRow icon="moon" title="Never while offline" subtitle="Go offline and it stops." />
    </>
  );
}
