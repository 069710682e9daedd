import type { CrashReporter } from '@/services/appServices';

export interface FakeCrashReporter extends CrashReporter {
  errors: unknown[];
  screenNames: string[];
}

export function createFakeCrashReporter(onError?: (error: unknown) => void): FakeCrashReporter {
  const errors: unknown[] = [];
  const screenNames: string[] = [];
  return {
    errors,
    screenNames,
    reportError(error) {
      errors.push(error);
      onError?.(error);
    },
    recordNavigation(screenName) {
      screenNames.push(screenName);
    },
  };
}
