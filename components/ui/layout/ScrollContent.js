import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import { readableWidth, spacing } from '../../../theme/index.js';
import { FormErrorProvider } from '../controls/formErrors.js';
import { FormSavingContext } from '../controls/formSubmission.js';
import { useFooterHeight } from './KeyboardAvoidingScreen.js';

// Space below the focused input for its error message.
const DEFAULT_FOCUSED_INPUT_MARGIN = 56;

function useIsKeyboardFullyOpen() {
  const [isFullyOpen, setIsFullyOpen] = useState(useKeyboardState((state) => state.isVisible));

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', () => setIsFullyOpen(true)),
      KeyboardEvents.addListener('keyboardWillHide', () => setIsFullyOpen(false)),
      KeyboardEvents.addListener('keyboardDidHide', () => setIsFullyOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isFullyOpen;
}

/**
 * A padded, scrolling column. Inside a KeyboardAvoidingScreen, it keeps the focused input above the footer.
 * With form, the react-hook-form form of its fields, it scrolls to the first error of a failed submission.
 */
export function ScrollContent({
  form,
  isFullBleed,
  isCentered,
  focusedInputMargin = DEFAULT_FOCUSED_INPUT_MARGIN,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const isSaving = useContext(FormSavingContext);
  const { footerHeight } = useFooterHeight();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const isKeyboardFullyOpen = useIsKeyboardFullyOpen();

  // A sheet moves with the keyboard, so the input's position is valid only after the animation.
  useEffect(() => {
    if (isKeyboardFullyOpen) scrollViewRef.current.assureFocusedInputVisible();
  }, [isKeyboardFullyOpen]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      enabled={isKeyboardFullyOpen}
      bottomOffset={footerHeight + focusedInputMargin}
      // Cancels the library's content inset, because KeyboardAvoidingScreen already shrinks this view.
      extraKeyboardSpace={-keyboardHeight}
      contentContainerStyle={isCentered && styles.centered}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[!isFullBleed && styles.content, isSaving && styles.readOnly, contentStyle]}
      >
        {form ? (
          <FormErrorProvider form={form} scrollViewRef={scrollViewRef} contentRef={contentRef}>
            {children}
          </FormErrorProvider>
        ) : (
          children
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  readOnly: { pointerEvents: 'none' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { ...readableWidth, padding: spacing.lg, gap: spacing.md },
});
