import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import { CurrentDayProvider } from './contexts/CurrentDayContext';
import { QueryProvider } from './contexts/QueryProvider';
import { RuntimeContext } from './contexts/RuntimeContext';
import { SettingsProvider } from './contexts/SettingsContext';
import { SubscriptionProvider } from './contexts/SubscriptionContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { useStartup } from './hooks/useStartup';
import { AppNavigation } from './navigation/AppNavigation';
import { AppLockGate } from './pages/lock/AppLockGate';
import { StartupFailurePage } from './pages/startup/StartupFailurePage';
import type { Services } from './types/services';

interface AppProps {
  services: Services;
}

function StartedApp({ services }: AppProps): ReactNode {
  const { state, retryStartup } = useStartup(services);
  if (state.kind === 'loading') return null;
  if (state.kind !== 'ready') return <StartupFailurePage cause={state.kind} onRetry={retryStartup} />;
  return (
    <RuntimeContext value={state.runtime}>
      <SettingsProvider>
        <QueryProvider>
          <CurrentDayProvider>
            <SubscriptionProvider>
              <AppLockGate>
                <AppNavigation />
                <ToastHost />
              </AppLockGate>
            </SubscriptionProvider>
          </CurrentDayProvider>
        </QueryProvider>
      </SettingsProvider>
    </RuntimeContext>
  );
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider textScaleSource={services.textScale}>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <StartupFailurePage cause="crashed" onRetry={resetErrorBoundary} />
            )}
          >
            <StartedApp services={services} />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
