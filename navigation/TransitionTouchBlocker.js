import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Android's double-tap timeout.
const BLOCK_DURATION_MS = 300;

/**
 * Intercepts touches from the render in which navigationState changes until BLOCK_DURATION_MS after it. Otherwise
 * the second tap of a double tap would press whichever control has replaced the first.
 */
export function TransitionTouchBlocker({ navigationState, children }) {
  const [unblockedState, setUnblockedState] = useState(navigationState);

  useEffect(() => {
    const timer = setTimeout(() => setUnblockedState(navigationState), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [navigationState]);

  return (
    <>
      {children}
      {navigationState !== unblockedState && (
        <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
