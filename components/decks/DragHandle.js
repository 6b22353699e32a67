import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { Icon, Touchable } from '../ui/index.js';

export const DRAG_HANDLE_WIDTH = 52;

const LIFT_DELAY_MS = 200;

/**
 * Lifts its row when it is held or moved. onHoldChange(isHeld) lets the list stop scrolling from the
 * first touch, before a move could start a scroll.
 */
export function DragHandle({ label, isDragging, onDragStart, onHoldChange, onPress }) {
  // This gesture never activates. The list's pan cancels it when the pointer moves.
  const holdGesture = Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .onBegin(() => onHoldChange(true))
    .onFinalize(({ state }) => {
      if (state === State.CANCELLED && !isDragging) onDragStart();
      onHoldChange(false);
    });

  return (
    <GestureDetector gesture={holdGesture}>
      <View collapsable={false}>
        <Touchable
          aria-label={label}
          onPress={onPress}
          onLongPress={isDragging ? undefined : onDragStart}
          delayLongPress={LIFT_DELAY_MS}
          style={styles.handle}
        >
          <Icon name="menu" color="secondaryText" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { flexGrow: 1, width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
