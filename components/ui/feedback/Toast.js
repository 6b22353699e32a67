import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../../theme/index.js';
import { useTabBarClearance } from '../layout/FloatingTabBar.js';
import { ScreenOpenContext } from '../layout/ScreenOpenContext.js';
import { Icon } from '../controls/Icon.js';
import { Text } from '../controls/Text.js';
import { Touchable } from '../controls/Touchable.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

const ToastContext = createContext(null);
const ToastPositionContext = createContext(null);

/** Returns showToast({ message, isError, action: { label, onPress } }). action shows while the calling screen is open. */
export function useShowToast() {
  const setToast = useContext(ToastContext);
  const isScreenOpen = useContext(ScreenOpenContext);
  return useCallback(
    ({ action, ...toast }) => setToast({ ...toast, action: isScreenOpen() && action, isScreenOpen }),
    [isScreenOpen, setToast],
  );
}

/** On unmount, removes the action from a toast of the screen that isScreenOpen belongs to. */
export function useRemoveToastAction(isScreenOpen) {
  const setToast = useContext(ToastContext);
  useEffect(
    () => () =>
      setToast((toast) =>
        toast?.action && toast.isScreenOpen === isScreenOpen ? { ...toast, action: null } : toast,
      ),
    [isScreenOpen, setToast],
  );
}

/** While the calling screen is focused, toasts stay offset away from edge, which is 'top' or 'bottom'. */
export function useToastPosition(edge, offset) {
  const setPosition = useContext(ToastPositionContext);

  useFocusEffect(
    useCallback(() => {
      const position = { [edge]: offset + spacing.sm };
      setPosition(position);
      // The next screen may set its position before this one loses focus.
      return () => setPosition((currentPosition) => (currentPosition === position ? null : currentPosition));
    }, [edge, offset, setPosition]),
  );
}

function Toast({ toast: { message, isError, action }, position, onDismiss }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const bottom = useTabBarClearance();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View testID="toast" style={[styles.container, isKeyboardOpen ? { top } : (position ?? { bottom })]}>
      <Animated.View entering={FadeInDown} style={[styles.toast, !action && styles.passive]}>
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color={isError ? 'accent' : 'onPrimary'} />
        <Text role="alert" variant="detail" color="onPrimary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="detailStrong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastPositionContext value={setPosition}>{children}</ToastPositionContext>
      {toast && (
        <Toast key={toast.message} toast={toast} position={position} onDismiss={() => setToast(null)} />
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
