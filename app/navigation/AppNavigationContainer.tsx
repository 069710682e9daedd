import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { colors, tones } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: tones.primary.fill,
    background: colors.page,
    card: colors.card,
  },
};

export function AppNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const navigationRef = useNavigationContainerRef<ParamListBase>();

  function recordCurrentScreen(): void {
    const route = navigationRef.getCurrentRoute();
    if (route !== undefined) {
      crashReporter.recordNavigation(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={recordCurrentScreen}
      onStateChange={recordCurrentScreen}
    >
      {children}
    </NavigationContainer>
  );
}
