import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { ConnectionBoundary } from './components/account/ConnectionBoundary.js';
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
  const { device } = useServices();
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
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemedApp />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
