import '../i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { SheetProvider } from '../components/organisms/SheetProvider';
import { ToastProvider } from '../components/organisms/toast/ToastProvider';
import { ServicesContext, useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { CrashBoundary } from '../screens/Launch/CrashBoundary';
import type { Services } from '../services/types';
import type { AppStore } from '../store/createStore';
import { ThemeProvider } from '../theme';

export interface AppProps {
  services: Services;
  store: AppStore;
}

function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { systemAppearance } = useServices();

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);

  return (
    <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ThemeProvider>
  );
}

export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<AppProps>): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={services.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppearanceProvider>
                <CrashBoundary>
                  <ToastProvider>
                    <SheetProvider>{children}</SheetProvider>
                  </ToastProvider>
                </CrashBoundary>
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
