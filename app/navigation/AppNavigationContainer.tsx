import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { dismissAlertToasts } from '@/app/runtime/alertToasts';
import { colors, tones } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';

import { isAlertTargetVisible, openAlertTarget } from './alertNavigation';
import { navigationRef } from './navigationRef';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: tones.primary.fill,
    background: colors.page,
    card: colors.card,
  },
};

interface AppNavigationContainerProps {
  children: ReactNode;
  /** While false, a tapped notification is discarded, so that it cannot open after a sign-in. */
  canOpenAlerts?: boolean;
}

export function AppNavigationContainer({
  children,
  canOpenAlerts = false,
}: AppNavigationContainerProps): ReactElement {
  const { crashReporter, notifications } = useServices();
  const [isReady, setIsReady] = useState(false);

  // onTap reports the launch tap synchronously, so the subscription waits for the navigator.
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifications.onTap((alert) => {
      if (canOpenAlerts) {
        openAlertTarget(alert);
      }
    });
  }, [canOpenAlerts, isReady, notifications]);

  function handleScreenChange(): void {
    dismissAlertToasts(isAlertTargetVisible);
    const route = navigationRef.getCurrentRoute();
    if (route !== undefined) {
      crashReporter.recordNavigation(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        setIsReady(true);
        handleScreenChange();
      }}
      onStateChange={handleScreenChange}
    >
      {children}
    </NavigationContainer>
  );
}
