import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { UiProvider, useUiResources } from '@/components/ui';
import { AccountProvider } from '@/contexts/AccountContext';
import { ServicesContext, type Services } from '@/contexts/ServicesContext';
import { AccountGate } from '@/screens/auth/AccountGate';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const areResourcesLoaded = useUiResources();

  useEffect(() => {
    if (areResourcesLoaded) SplashScreen.hide();
  }, [areResourcesLoaded]);

  if (!areResourcesLoaded) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <ServicesContext value={services}>
        <UiProvider>
          <ErrorBoundary>
            <AccountProvider>
              <AccountGate />
            </AccountProvider>
          </ErrorBoundary>
        </UiProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
