import { createContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { readableWidth, spacing } from '../../../theme/index.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';

// Room above the focused input for its label, and below it for its error message.
const LABEL_MARGIN = 36;
const DEFAULT_FOCUSED_INPUT_MARGIN = 56;

/** Holds a function that an input calls with itself on focus, and with null on blur. */
export const FocusedInputContext = createContext(() => {});

/** A padded, scrolling column that keeps the focused input visible when the keyboard shrinks it. */
export function ScrollContent({
  isFullBleed,
  isCentered,
  focusedInputMargin = DEFAULT_FOCUSED_INPUT_MARGIN,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(Infinity);

  /** Scrolls the shortest distance. If the field is taller than the viewport, its label stays visible. */
  function scrollToFocusedInput() {
    focusedInputRef.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minOffset = top + height + focusedInputMargin - viewportHeightRef.current;
      const maxOffset = Math.max(0, top - LABEL_MARGIN);
      const y = Math.min(Math.max(scrollOffsetRef.current, minOffset), maxOffset);
      if (y !== scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y });
    });
  }

  const setFocusedInput = useStableCallback((input) => {
    focusedInputRef.current = input;
    scrollToFocusedInput();
  });

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={isCentered && styles.centered}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={[!isFullBleed && styles.content, contentStyle]}>
        <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { ...readableWidth, padding: spacing.lg, gap: spacing.md },
});
