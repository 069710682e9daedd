import { useStore } from 'zustand';

import { useAccessLevel } from '@/hooks/device/useLocationAccess';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useSession } from '@/hooks/useSession';
import { getOfferReadiness, type OfferReadiness } from '@/services/location/offerReadiness';
import { LOCATION_TTL_MS } from '@/services/location/staleLocationAlert';
import { useConnectivityStore } from '@/stores/connectivityStore';

export function useOfferReadiness(): { readiness: OfferReadiness; uploadedAtMs: number } {
  const { locationReporter, socketStatusStore } = useSession();
  const { uploadedAtMs, isUploading } = useStore(locationReporter.store);
  const readiness = getOfferReadiness({
    accessLevel: useAccessLevel(),
    isConnected: useConnectivityStore((state) => state.isConnected),
    socketStatus: useStore(socketStatusStore),
    isLocationStale: useHasElapsed(uploadedAtMs + LOCATION_TTL_MS),
    isUploading,
  });
  return { readiness, uploadedAtMs };
}
