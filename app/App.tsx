import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ErrorScreen } from '@/components/ErrorScreen';
import { fontAssets, ThemeProvider, ToastHost, useColors } from '@/design-system';
import { useLaunchStatus } from '@/hooks/useLaunchStatus';
import { RootNavigator } from '@/navigators/RootNavigator';
import type { Services } from '@/services/Services';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import { StoresContext, useSettingsStore } from '@/stores/StoresContext';
import { createStores } from '@/stores/createStores';

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));
  const theme = useStore(stores.settings, (state) => state.settings.theme);
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider preference={theme}>
              <LaunchGate />
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoresContext>
    </ServicesContext>
  );
}

/** Keeps the splash screen up until the fonts and the stored records have loaded. */
function LaunchGate() {
  const { hideSplashScreen, setNativeTheme } = useServices();
  const { status, retry } = useLaunchStatus();
  // After a font error the app opens in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  const theme = useSettingsStore((state) => state.settings.theme);
  const { background } = useColors();
  useEffect(() => setNativeTheme(theme, background), [setNativeTheme, theme, background]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [hideSplashScreen, isLoading]);

  if (isLoading) return null;
  if (status === 'failed') {
    return (
      <ErrorScreen
        title="Couldn't open your library"
        message="This device's storage didn't answer. Nothing was changed."
        actionLabel="Try again"
        onAction={retry}
      />
    );
  }
  return (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  );
}
