import { captureException, init, type Breadcrumb } from '@sentry/react-native';

import type { CrashReporter } from '@/services/appServices';

import { sanitizeCrashEvent } from './crashEvent';

const MAX_BREADCRUMB_COUNT = 30;

/** Reports to Sentry when `dsn` is set. Without it, errors go to the device log only. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn)
    return { reportError: (error) => console.error(error), recordNavigation: () => undefined };

  let breadcrumbs: Breadcrumb[] = [];

  init({
    dsn,
    beforeSend: (event, hint) => ({
      ...sanitizeCrashEvent(event, hint.originalException),
      breadcrumbs,
    }),
    // Stops the JavaScript and native SDKs from recording URLs, console output and touches.
    maxBreadcrumbs: 0,
    // Reports from the native SDKs bypass beforeSend, so those only queue and send ours.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });

  return {
    reportError(error) {
      captureException(error);
    },
    recordNavigation(screenName) {
      const breadcrumb = {
        category: 'navigation',
        message: screenName,
        timestamp: Date.now() / 1000,
      };
      breadcrumbs = [...breadcrumbs, breadcrumb].slice(-MAX_BREADCRUMB_COUNT);
    },
  };
}
