import React from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard } from './src/components/CrashGuard';
import { OverlayHost } from './src/components/OverlayHost';
import { SnackbarHost } from './src/components/SnackbarHost';
import { useDeviceLocale } from './src/hooks/useDeviceLocale';
import { PlatformUiContext } from './src/hooks/usePlatformUi';
import { useRunningStore } from './src/hooks/useRunningStore';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/types';
import { darkTheme, lightTheme, ThemeContext } from './src/styles';
import type { PlatformUi } from './src/types/platformUi';

interface AppProps {
  services: Services;
  ui: PlatformUi;
}

export const App: React.FC<AppProps> = ({ services, ui }) => {
  // The screens start afresh in a new locale, or a 1,250 that was written in the
  // old one could be read in the new.
  const localeKey = useDeviceLocale(services.localeSettings);
  const store = useRunningStore(services);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <Provider store={store}>
      <PlatformUiContext value={ui}>
        <ThemeContext value={theme}>
          <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <CrashGuard key={localeKey}>
                  <SnackbarHost>
                    <OverlayHost>
                      <RootNavigator />
                    </OverlayHost>
                  </SnackbarHost>
                </CrashGuard>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </PlatformUiContext>
    </Provider>
  );
};
