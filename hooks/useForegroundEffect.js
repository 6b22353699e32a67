import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls listener each time the app returns to the foreground. */
export function useForegroundEffect(listener) {
  const handleStateChange = useEffectEvent((appState) => {
    if (appState === 'active') listener();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleStateChange);
    return () => subscription.remove();
  }, []);
}
