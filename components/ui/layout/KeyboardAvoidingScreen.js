import { createContext, useContext, useMemo, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../theme/index.js';

const FooterContext = createContext({ footerHeight: 0, setFooterHeight: () => {} });

/** Returns { footerHeight, setFooterHeight } for the screen's footer, excluding its bottom padding. */
export function useFooterHeight() {
  return useContext(FooterContext);
}

/** Returns the bottom padding that keeps a footer clear of the home indicator or navigation bar. */
export function useFooterPadding() {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** A full-window view that shrinks above the keyboard, which covers the footer's safe-area padding. */
export function KeyboardAvoidingScreen({ style, children }) {
  const footerPadding = useFooterPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const footer = useMemo(() => ({ footerHeight, setFooterHeight }), [footerHeight]);

  return (
    <KeyboardAvoidingView
      testID="keyboard-avoiding-screen"
      behavior="padding"
      keyboardVerticalOffset={spacing.sm - footerPadding}
      style={[style, { flex: 1 }]}
    >
      <FooterContext value={footer}>{children}</FooterContext>
    </KeyboardAvoidingView>
  );
}
