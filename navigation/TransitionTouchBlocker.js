import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Android's double-tap timeout.
const BLOCK_DURATION_MS = 300;

/**
 * Intercepts touches for BLOCK_DURATION_MS after a screen or sheet opens or closes. Otherwise the second tap of a
 * double tap would press whichever control has replaced the first.
 */
export function TransitionTouchBlocker() {
  const rootNavigation = useNavigation();
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    let timer;
    const unsubscribe = rootNavigation.addListener('state', () => {
      setIsBlocking(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [rootNavigation]);

  return isBlocking && <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}
