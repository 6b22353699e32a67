import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { readableWidth, spacing } from '../../theme/index.js';

// Leaves room below the focused input for its error message.
const DEFAULT_FOCUSED_INPUT_MARGIN = 56;

/** Holds a function that an input calls with itself on focus, and with null on blur. */
export const FocusedInputContext = createContext(() => {});

/** A padded, scrolling column that keeps the focused input visible when the keyboard shrinks it. */
export function ScrollContent({
  isFullBleed,
  focusedInputMargin = DEFAULT_FOCUSED_INPUT_MARGIN,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);
  const setFocusedInput = useCallback((input) => {
    focusedInputRef.current = input;
  }, []);

  function scrollToFocusedInput({ nativeEvent: { layout } }) {
    focusedInputRef.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, top + height + focusedInputMargin - layout.height),
      });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={[!isFullBleed && styles.content, contentStyle]}>
        <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...readableWidth, padding: spacing.lg, gap: spacing.md } });
