// Extends the mock that ships with react-native-keyboard-controller, whose keyboard never opens.
import { act } from '@testing-library/react-native';
import { useImperativeHandle, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import libraryMock from 'react-native-keyboard-controller/jest';

const subscriptions = new Set();
let keyboardHeight = 0;

export const assureFocusedInputVisible = jest.fn();

function addListener(eventName, listener) {
  const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
  subscriptions.add(subscription);
  return subscription;
}

function emitKeyboardEvent(eventName) {
  const matchingSubscriptions = [...subscriptions].filter((entry) => entry.eventName === eventName);
  act(() => matchingSubscriptions.forEach(({ listener }) => listener({ height: keyboardHeight })));
}

export function showKeyboard(height) {
  keyboardHeight = height;
  emitKeyboardEvent('keyboardWillShow');
  emitKeyboardEvent('keyboardDidShow');
}

export function hideKeyboard() {
  keyboardHeight = 0;
  emitKeyboardEvent('keyboardWillHide');
  emitKeyboardEvent('keyboardDidHide');
}

function subscribeToState(listener) {
  const stateSubscriptions = ['keyboardWillShow', 'keyboardDidHide'].map((name) =>
    addListener(name, listener),
  );
  return () => stateSubscriptions.forEach((subscription) => subscription.remove());
}

function useKeyboardState(selector) {
  const height = useSyncExternalStore(subscribeToState, () => keyboardHeight);
  return selector({ height, isVisible: height > 0 });
}

/** Applies the library's formula for a view that fills the window. */
function KeyboardAvoidingView({ behavior, keyboardVerticalOffset = 0, style, ...viewProps }) {
  const height = useKeyboardState((state) => state.height);
  const paddingBottom = height > 0 ? Math.max(0, height + keyboardVerticalOffset) : 0;
  return <View style={[style, behavior === 'padding' && { paddingBottom }]} {...viewProps} />;
}

function KeyboardAwareScrollView({ ref, ...scrollViewProps }) {
  useImperativeHandle(
    ref,
    () => ({ assureFocusedInputVisible, scrollTo: ScrollView.prototype.scrollTo }),
    [],
  );
  return <ScrollView {...scrollViewProps} />;
}

export const keyboardControllerMock = {
  ...libraryMock,
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardEvents: { addListener },
  useKeyboardState,
};
