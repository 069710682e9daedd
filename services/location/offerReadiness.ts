import type { SocketStatus } from '@/services/realtime/workerSocket';

import type { AccessLevel } from './locationAccess';

export type OfferReadiness =
  | 'ready'
  | 'connecting'
  | 'locating'
  | 'disconnected'
  | 'location_stale'
  | Exclude<AccessLevel, 'background'>;

interface ReadinessInputs {
  /** Undefined until it has been read from the phone. */
  accessLevel: AccessLevel | undefined;
  isConnected: boolean;
  socketStatus: SocketStatus;
  isLocationStale: boolean;
  isUploading: boolean;
}

/** Returns `ready`, or the first condition that prevents offers to an online worker. */
export function getOfferReadiness(inputs: ReadinessInputs): OfferReadiness {
  const { accessLevel, isConnected, socketStatus, isLocationStale, isUploading } = inputs;
  if (
    accessLevel === 'services_off' ||
    accessLevel === 'denied' ||
    accessLevel === 'undetermined'
  ) {
    return accessLevel;
  }
  if (!isConnected || socketStatus === 'disconnected') {
    return 'disconnected';
  }
  if (socketStatus === 'connecting' || accessLevel === undefined) {
    return 'connecting';
  }
  if (isLocationStale) {
    return isUploading ? 'locating' : 'location_stale';
  }
  return accessLevel === 'foreground' ? 'foreground' : 'ready';
}
