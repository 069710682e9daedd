import { createContext, useContext } from 'react';

import type { ApiClient } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import type { SessionManager } from '@/services/session/sessionManager';

/** The process-wide dependencies, which exist with or without a session. */
export interface AppRuntime {
  services: AppServices;
  /** For the routes that need no session token. */
  publicApi: ApiClient;
  sessionManager: SessionManager;
  close(): void;
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (runtime === null) {
    throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  }
  return runtime;
}

export function useServices(): AppServices {
  return useAppRuntime().services;
}
