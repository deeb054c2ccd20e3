import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { Toast } from './components/Toast';
import { RuntimeContext } from './hooks/use-runtime';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './stores/runtime';

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
              <Toast />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
