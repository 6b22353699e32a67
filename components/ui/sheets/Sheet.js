import { createContext, useContext, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, radii, readableWidth, shadows, spacing } from '../../../theme/index.js';
import { Column, Row } from '../layout/Flex.js';
import { IconButton } from '../controls/IconButton.js';
import {
  KeyboardAvoidingScreen,
  useFooterHeight,
  useFooterPadding,
} from '../layout/KeyboardAvoidingScreen.js';
import { Notice } from '../feedback/Notice.js';
import { ScreenStatusBar } from '../layout/ScreenStatusBar.js';
import { ScrollContent } from '../layout/ScrollContent.js';
import { SecondaryText, Text } from '../controls/Text.js';
import { useToastPosition } from '../feedback/Toast.js';

export const FULL_LIST_HEIGHT = 520;
export const SHORT_LIST_HEIGHT = 280;

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

export const SheetContext = createContext(null);

function useDragToDismiss(dismissSheet, hasUnsavedInput) {
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const shouldDismiss = isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      if (shouldDismiss) scheduleOnRN(dismissSheet);
      if (!shouldDismiss || hasUnsavedInput) dragOffset.set(withTiming(0));
    });
  return { dragGesture, dragStyle };
}

function SheetFooter({ errorMessage, children }) {
  const styles = useStyles();
  const { setFooterHeight } = useFooterHeight();

  return (
    <Column
      gap="sm"
      style={styles.footer}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <Notice message={errorMessage} />
      <Row wrap>{children}</Row>
    </Column>
  );
}

/**
 * The frame of every sheet. Only the header drags, so the content keeps its own gestures.
 * With listHeight, children bring their own scrolling list, which gets that height or what the screen allows.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  headerAction,
  footer,
  errorMessage,
  toolbar,
  form,
  listHeight,
  hasUnsavedInput = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dismissSheet, setHasUnsavedInput } = useContext(SheetContext);
  const { dragGesture, dragStyle } = useDragToDismiss(dismissSheet, hasUnsavedInput);
  const paddingBottom = useFooterPadding();
  useToastPosition('top', insets.top);

  useEffect(() => setHasUnsavedInput(hasUnsavedInput), [hasUnsavedInput, setHasUnsavedInput]);

  return (
    <KeyboardAvoidingScreen style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <ScreenStatusBar hasDarkBackground />
      <Pressable aria-hidden tabIndex={-1} onPress={dismissSheet} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={dismissSheet}
        style={[styles.panel, { paddingBottom }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              {leading}
              <Column fill>
                <Text role="heading" variant={leading ? 'bodyStrong' : 'heading'} numberOfLines={2}>
                  {title}
                </Text>
                {Boolean(subtitle) && <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText>}
              </Column>
              {headerAction}
              <IconButton icon="x" label="Close" onPress={dismissSheet} />
            </Row>
          </View>
        </GestureDetector>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {listHeight ? (
          <View style={[styles.list, { height: listHeight }]}>{children}</View>
        ) : (
          <ScrollContent form={form} alwaysBounceVertical={false} contentStyle={styles.content}>
            {children}
          </ScrollContent>
        )}
        {footer && <SheetFooter errorMessage={errorMessage}>{footer}</SheetFooter>}
      </Animated.View>
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { justifyContent: 'flex-end' },
  panel: {
    ...readableWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.actionBar,
  },
  list: { flexShrink: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.sm },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { paddingVertical: spacing.xs },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
