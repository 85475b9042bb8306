import { loadAsync as loadFontsAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContainerContext } from '@/hooks/useAppContainer';
import { AppNavigation } from '@/navigation/AppNavigation';
import { RecoveryScreen } from '@/screens/RecoveryScreen';
import type { AppServices } from '@/services/appServices';
import { loadAppContainer, type AppContainer } from '@/store/appContainer';
import { colors } from '@/theme';
import { fontAssets } from '@/theme/fonts';

interface Props {
  services: AppServices;
}

/** Loads the fonts and the database behind the splash screen. */
function AppLoader({ services }: Props): ReactElement | null {
  const [container, setContainer] = useState<AppContainer | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    Promise.all([loadAppContainer(services), loadFontsAsync(fontAssets)]).then(
      ([loadedContainer]) => setContainer(loadedContainer),
      showBoundary
    );
  }, [services, showBoundary]);

  if (!container) return null;
  return (
    <AppContainerContext value={container}>
      <AppNavigation onReady={SplashScreen.hide} />
    </AppContainerContext>
  );
}

export function createApp(services: AppServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={RecoveryScreen} onError={SplashScreen.hide}>
              <AppLoader services={services} />
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
