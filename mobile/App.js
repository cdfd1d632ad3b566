import { StatusBar } from 'expo-status-bar';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import ErrorState from './src/components/ErrorState.js';
import PageBackground from './src/components/layout/PageBackground.js';
import DialogHost from './src/components/overlays/DialogHost.js';
import ToastHost from './src/components/overlays/ToastHost.js';
import AppearanceProvider from './src/context/AppearanceProvider.js';
import { RuntimeContext, SessionContext } from './src/context/contexts.js';
import { usePalette } from './src/hooks/useAppearance.js';
import { useRuntime } from './src/hooks/useRuntime.js';
import { i18n } from './src/i18n/index.js';
import AppNavigator from './src/navigation/AppNavigator.js';
import { clearOverlays } from './src/store/overlays.js';

function SessionGate() {
  const { t } = useTranslation();
  const { sessionStore, retrySession } = useRuntime();
  const { status, session } = useStore(sessionStore);
  const palette = usePalette();

  if (status === 'loading' || status === 'failed') {
    return (
      <PageBackground>
        {status === 'failed' && <ErrorState message={t('state.storageUnreadable')} onRetry={retrySession} />}
      </PageBackground>
    );
  }
  return (
    <SessionContext key={session?.userId} value={session}>
      <StatusBar style={palette.mode === 'dark' ? 'light' : 'dark'} />
      <DialogHost>
        <AppNavigator />
      </DialogHost>
      <ToastHost />
    </SessionContext>
  );
}

/** Returns the root component for the result of createRuntime. */
export function createApp(runtime) {
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <RuntimeContext value={runtime}>
              <AppearanceProvider>
                <ErrorBoundary onReset={() => clearOverlays(runtime.overlayStore)}>
                  <SessionGate />
                </ErrorBoundary>
              </AppearanceProvider>
            </RuntimeContext>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
