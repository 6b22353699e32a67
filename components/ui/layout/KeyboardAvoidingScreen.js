import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../theme/index.js';
import { useKeyboardOverlap } from './useKeyboardOverlap.js';

/** Returns the bottom padding that keeps a footer clear of the home indicator or navigation bar. */
export function useFooterPadding() {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/**
 * A full-window view that shrinks above the keyboard, which covers the footer's safe-area padding.
 * KeyboardAvoidingView ignores a keyboard that is open at mount, as when one sheet replaces another.
 */
export function KeyboardAvoidingScreen({ style, children }) {
  const paddingBottom = Math.max(0, useKeyboardOverlap() - useFooterPadding() + spacing.sm);

  return (
    <View testID="keyboard-avoiding-screen" style={[style, { flex: 1, paddingBottom }]}>
      {children}
    </View>
  );
}
