import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../theme/index.js';
import { DRAG_HANDLE_WIDTH } from './DragHandle.js';

// The list's pan starts only in the column of handles, so it never competes with scrolling elsewhere.
const DRAG_HIT_SLOP = { right: -spacing.lg, width: DRAG_HANDLE_WIDTH + 1 };
// A shorter move is a tap on the handle.
const ACTIVATION_DISTANCE = 6;

/** Returns the props of a DraggableFlatList whose rows have a DragHandle, and onHoldChange for those handles. */
export function useHandleDragging() {
  const [isHandleHeld, setIsHandleHeld] = useState(false);
  const scrollOffsetRef = useRef(0);
  const outerScrollOffset = useSharedValue(0);

  function onHoldChange(isHeld) {
    // For a frame after a row lifts, the list adds the scrolling since the last drag to the row's position,
    // and autoscrolls. It adds outerScrollOffset's change too, so the opposite offset cancels that.
    if (isHeld) outerScrollOffset.set(-scrollOffsetRef.current);
    setIsHandleHeld(isHeld);
  }

  const listProps = {
    activationDistance: ACTIVATION_DISTANCE,
    dragHitSlop: DRAG_HIT_SLOP,
    scrollEnabled: !isHandleHeld,
    // The scroll view's gesture handler would otherwise take a fast first move from the pan.
    enabled: !isHandleHeld,
    outerScrollOffset,
    onScrollOffsetChange(scrollOffset) {
      scrollOffsetRef.current = scrollOffset;
    },
  };
  return { listProps, onHoldChange };
}
