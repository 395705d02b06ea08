import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { DependenciesContext } from './src/context/DependenciesContext';
import { createRuntime } from './src/createRuntime';
import { useAccountSync } from './src/hooks/useAccountSync';
import { useConnectivityMonitor } from './src/hooks/useConnectivityMonitor';
import { useInvoicePdfSync } from './src/hooks/useInvoicePdfs';
import { useOrderRecovery } from './src/hooks/useOrderRecovery';
import { useReminderSync } from './src/hooks/useReminderSync';
import { useShuttleReminderCleanup } from './src/hooks/useShuttleReminderCleanup';
import { useStartup } from './src/hooks/useStartup';
import { useTicketSync } from './src/hooks/useTicketSync';
import { RecoveryNavigator } from './src/navigation/RecoveryNavigator';
import { RootNavigator } from './src/navigation/RootNavigator';
import { colors } from './src/styles/colors';
import { paperTheme } from './src/styles/paperTheme';

/** @param {{ dependencies: import('./src/context/DependenciesContext').Dependencies }} props */
export default function App({ dependencies }) {
  const [runtime] = useState(() => createRuntime(dependencies));
  const isReady = useStartup(runtime);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <I18nextProvider i18n={runtime.i18n}>
              <ThemeProvider theme={paperTheme}>
                <StatusBar style="light" />
                <ErrorBoundary renderFallback={() => null}>
                  <BackgroundTasks />
                </ErrorBoundary>
                <ErrorBoundary renderFallback={(reset) => <RecoveryNavigator onRestart={reset} />}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** A sibling of the navigator, so that these hooks' updates render no screen. */
function BackgroundTasks() {
  useConnectivityMonitor();
  useAccountSync();
  useTicketSync();
  useInvoicePdfSync();
  useOrderRecovery();
  useReminderSync();
  useShuttleReminderCleanup();
  return null;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
