import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Returns the height of the window that the keyboard covers, including a keyboard that opened before mount. */
export function useKeyboardOverlap() {
  const frame = useSafeAreaFrame();
  const [screenY, setScreenY] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics().screenY : null));

  useLayoutEffect(() => {
    const handleShow = ({ endCoordinates }) => setScreenY(endCoordinates.screenY);
    const handleHide = () => setScreenY(null);
    // Android emits only the Did events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillChangeFrame', (event) => Keyboard.scheduleLayoutAnimation(event)),
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // With Prefer Cross-Fade Transitions, iOS reports a screenY of 0 for a hidden keyboard.
  return screenY ? Math.max(0, frame.height - screenY) : 0;
}
