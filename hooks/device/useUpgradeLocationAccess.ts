import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useAppRuntime';
import { useSession } from '@/hooks/useSession';
import { refreshAccessLevel, requestLocationPermissions } from '@/services/location/locationAccess';
import { showErrorToast } from '@/stores/toastStore';

/** Returns a function that shows the system prompt, or the settings page where no prompt can help. */
export function useUpgradeLocationAccess(): () => void {
  const { location, systemSettings } = useServices();
  const { queryClient, locationReporter } = useSession();

  async function upgradeAccess(): Promise<void> {
    const previousLevel = await refreshAccessLevel(location, queryClient);
    if (previousLevel === 'services_off') {
      return systemSettings.openLocationSettings();
    }
    if (previousLevel === 'undetermined' || previousLevel === 'foreground') {
      await requestLocationPermissions(location);
    }
    // After a refusal, both platforms answer a request without showing the prompt.
    if ((await refreshAccessLevel(location, queryClient)) === previousLevel) {
      return systemSettings.openAppSettings();
    }
    locationReporter.refreshTracking();
  }

  const { mutate } = useMutation({
    mutationFn: upgradeAccess,
    onError: (error) => showErrorToast(error),
  });
  return mutate;
}
