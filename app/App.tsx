import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '@/components/feedback/FailureScreen';
import { ToastHost } from '@/components/feedback/ToastHost';
import { appFonts } from '@/constants/fonts';
import { colors } from '@/constants/theme';
import { AppRuntimeContext, type AppRuntime } from '@/hooks/useAppRuntime';
import { useSessionStore } from '@/stores/sessionStore';

import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App({ runtime }: { runtime: AppRuntime }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(appFonts);
  const isRestoring = useSessionStore((state) => state.status === 'restoring');
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppRuntimeContext value={runtime}>
            <StatusBar style="light" />
            <ErrorBoundary
              onError={(error) => runtime.services.crashReporter.reportError(error)}
              fallbackRender={({ resetErrorBoundary }) => (
                <FailureScreen onRetry={resetErrorBoundary} />
              )}
            >
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </AppRuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
