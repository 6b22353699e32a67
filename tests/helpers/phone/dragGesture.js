// Plays the native side of a drag in react-native-draggable-flatlist: layout, then pan events.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureDetector, State } from 'react-native-gesture-handler';

const LIST_LAYOUT = { x: 0, y: 0, width: 400, height: 900 };
const ROW_HEIGHT = 80;

function fireLayout(element, layout) {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}

function listCells(list) {
  return list.findAll(({ type, props }) => type === 'View' && 'cellKey' in props);
}

function layOutList(list) {
  const scrollView = list.findByType('RCTScrollView');
  fireLayout(list.findByType('View'), LIST_LAYOUT);
  fireLayout(scrollView, LIST_LAYOUT);
  fireEvent(scrollView, 'contentSizeChange', LIST_LAYOUT.width, LIST_LAYOUT.height);
  listCells(list).forEach((cell, index) => {
    const layout = { ...LIST_LAYOUT, y: index * ROW_HEIGHT, height: ROW_HEIGHT };
    View.prototype.measureLayout.mockImplementationOnce((_container, onSuccess) =>
      onSuccess(layout.x, layout.y, layout.width, layout.height),
    );
    fireLayout(cell, layout);
  });
}

/** Long-presses the button handleName in the row at fromIndex, and drags that row to toIndex. */
export async function dragRow(handleName, { fromIndex, toIndex }) {
  const handle = await screen.findByRole('button', { name: handleName });
  const list = screen.UNSAFE_getByType(DraggableFlatList);
  const { handlerTag } = list.findByType(GestureDetector).props.gesture;
  const translationY = (toIndex - fromIndex) * ROW_HEIGHT;
  const emitStateChange = (event) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, translationY: 0, ...event });
  layOutList(list);

  // fireGestureHandler sends every event in one tick, but the list needs frames before the release.
  emitStateChange({ oldState: State.UNDETERMINED, state: State.BEGAN });
  fireEvent(handle, 'longPress');
  emitStateChange({ oldState: State.BEGAN, state: State.ACTIVE });
  DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, state: State.ACTIVE, translationY });
  const displacedStyle = { transform: [{ translateY: -Math.sign(translationY) * ROW_HEIGHT }] };
  await waitFor(() => expect(listCells(list)[toIndex]).toHaveAnimatedStyle(displacedStyle));
  emitStateChange({ oldState: State.ACTIVE, state: State.END, translationY });
  await waitFor(() => expect(list.findByType('RCTScrollView')).toHaveProp('scrollEnabled', true));
}
