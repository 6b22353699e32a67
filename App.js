import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { ConnectionBoundary } from './components/account/ConnectionBoundary.js';
import { ReportErrorContext } from './components/ui/feedback/useAsyncAction.js';
import { ToastProvider } from './components/ui/index.js';
import { ServicesContext, useServices } from './hooks/useServices.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { RecoveryScreen } from './screens/RecoveryScreen.js';
import { api } from './store/api.js';
import { createStore, startSubscriptions } from './store/createStore.js';
import { ThemeProvider } from './theme/index.js';

function ThemedApp() {
  const dispatch = useDispatch();
  const appearance = useSelector((state) => state.preferences.appearance);
  const userId = useSelector((state) => state.auth.userId);
  const { device, reportError } = useServices();
  useEffect(() => {
    device.setAppearance(appearance);
  }, [appearance, device]);

  return (
    <ThemeProvider appearance={appearance}>
      <ConnectionBoundary>
        {/* The key discards every screen and toast when the user changes. */}
        <ToastProvider key={userId}>
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onError={(error) => reportError(error)}
            onReset={() => dispatch(api.util.resetApiState())}
          >
            <RootNavigator />
          </ErrorBoundary>
        </ToastProvider>
      </ConnectionBoundary>
    </ThemeProvider>
  );
}

export function App({ services }) {
  const [store] = useState(() => createStore(services));
  useEffect(() => store.dispatch(startSubscriptions()), [store]);

  return (
    <GestureHandlerRootView>
      {/* Without initialMetrics, the first frame after the splash screen is empty. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <ReportErrorContext value={services.reportError}>
                <ThemedApp />
              </ReportErrorContext>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
