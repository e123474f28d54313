import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { DataProvider } from './components/offline/DataProvider';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider, useTheme } from './theme';

// RootNavigator hides the splash screen once the first screen has rendered.
SplashScreen.preventAutoHideAsync();

function AppContent() {
  const { isDark } = useTheme();
  const isReady = useStartup();
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <DataProvider>{isReady && <RootNavigator />}</DataProvider>
      <ToastHost />
    </>
  );
}

/** @param {{services: import('./services/ServicesContext').Services}} props */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
