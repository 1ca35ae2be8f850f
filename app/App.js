import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient.js';
import { useSaleExpiry } from './api/saleExpiry.js';
import { CrashBoundary } from './components/CrashBoundary.js';
import { useUpdateUrl } from './hooks/useUpdateUrl.js';
import { AppNavigator } from './navigation/AppNavigator.js';
import { LaunchScreen } from './screens/LaunchScreen.js';
import { UpdateScreen } from './screens/UpdateScreen.js';
import { ServicesContext, useServices } from './services/useServices.js';
import { startApp } from './startApp.js';
import { ThemeProvider } from './theme/theme.js';

function VersionGate() {
  const storeUrl = useUpdateUrl();
  return storeUrl ? <UpdateScreen storeUrl={storeUrl} /> : <AppNavigator />;
}

function AppContent() {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);
  useSaleExpiry();
  useEffect(() => {
    startApp(services)
      .then(() => setIsReady(true), showBoundary)
      .finally(hideSplashScreen);
  }, [services, showBoundary]);
  return isReady ? <VersionGate /> : <LaunchScreen />;
}

export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <CrashBoundary>
                <AppContent />
              </CrashBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
