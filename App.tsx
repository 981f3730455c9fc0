import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import ErrorBoundary from './src/components/states/ErrorBoundary';
import type { Services } from './src/createServices';
import { ServicesContext } from './src/hooks/useServices';
import { DarkThemeContext } from './src/hooks/useTheme';
import AppShell from './src/navigation/AppShell';
import CrashScreen from './src/screens/system/CrashScreen';
import StartupGate from './src/components/states/StartupGate';

interface AppProps {
  services: Services;
}

const App = ({ services }: AppProps) => {
  const appearance = useStore(services.preferences, state => state.appearance);
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryCache.queryClient}>
          <DarkThemeContext value={isDark}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <StatusBar
                  barStyle={isDark ? 'light-content' : 'dark-content'}
                />
                <ErrorBoundary Fallback={CrashScreen}>
                  <StartupGate>
                    <AppShell />
                  </StartupGate>
                </ErrorBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </DarkThemeContext>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
};

export default App;
