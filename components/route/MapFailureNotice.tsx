import { useEffect, useState, type ReactElement } from 'react';

import { NoticeCard } from '@/components/ui/NoticeCard';
import type { Coordinates } from '@/types/geo';
import { formatCoordinates } from '@/utils/measurements';

const TILE_TIMEOUT_MS = 3000;

interface MapFailureNoticeProps {
  site: Coordinates;
  position: Coordinates | null;
}

/** Render until the tiles have loaded. The map reports no failure, so a timeout stands for one. */
export function MapFailureNotice({ site, position }: MapFailureNoticeProps): ReactElement | null {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasTimedOut) {
    return null;
  }
  const siteText = `Site: ${formatCoordinates(site)}`;
  return (
    <NoticeCard
      icon="map-outline"
      tone="neutral"
      title="The map didn’t load"
      message={position ? `${siteText}\nYou: ${formatCoordinates(position)}` : siteText}
    />
  );
}
