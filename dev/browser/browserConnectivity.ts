import type { ConnectivityService } from '@/services/appServices';

export const browserConnectivity: ConnectivityService = {
  onChange(listener) {
    const reportState = (): void => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
