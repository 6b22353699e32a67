import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { buildInitialFrame, fitPhoto, transformFrame } from '../../domain/catalogue/photoFrame.js';
import { createThemedStyles, radii, readableWidth, spacing } from '../../theme/index.js';
import { Button, Column, IconButton, Sheet } from '../ui/index.js';

const BUTTON_SCALE = 1.25;
const MAX_WINDOW_HEIGHT_RATIO = 0.55;

function useFrameGesture(frame, bounds) {
  const pan = Gesture.Pan()
    .withTestId('frame-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      frame.set(transformFrame(frame.get(), { offsetX: changeX, offsetY: changeY }, bounds)),
    );
  const pinch = Gesture.Pinch()
    .withTestId('frame-pinch')
    .onChange(({ scaleChange }) => frame.set(transformFrame(frame.get(), { scale: scaleChange }, bounds)));
  const tap = Gesture.Tap().onEnd(({ x, y }) =>
    frame.set(transformFrame({ ...frame.get(), centerX: x, centerY: y }, {}, bounds)),
  );
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** photo is { uri, width, height }. Closes with a framing, { frame, bounds }; an earlier one is optional. */
export function PhotoFrameSheet({ photo, framing, onClose }) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const maxSize = {
    width: Math.min(windowSize.width, readableWidth.maxWidth) - 2 * spacing.lg,
    height: windowSize.height * MAX_WINDOW_HEIGHT_RATIO,
  };
  const [bounds] = useState(framing?.bounds ?? fitPhoto(photo, maxSize));
  const frame = useSharedValue(framing?.frame ?? buildInitialFrame(bounds));
  const gesture = useFrameGesture(frame, bounds);
  const frameStyle = useAnimatedStyle(() => {
    const { centerX, centerY, edge } = frame.get();
    return { left: centerX - edge / 2, top: centerY - edge / 2, width: edge, height: edge };
  });
  const scaleFrame = (scale) => frame.set(transformFrame(frame.get(), { scale }, bounds));

  const footer = (
    <>
      <IconButton icon="minimize-2" label="Smaller frame" onPress={() => scaleFrame(1 / BUTTON_SCALE)} />
      <IconButton icon="maximize-2" label="Larger frame" onPress={() => scaleFrame(BUTTON_SCALE)} />
      <Button
        label="Search this area"
        icon="search"
        fill
        onPress={() => onClose({ frame: frame.get(), bounds })}
      />
    </>
  );

  return (
    <Sheet
      title="Frame the tile"
      subtitle="Drag and pinch to fit the tile or floor"
      listHeight={bounds.height}
      footer={footer}
    >
      <Column align="center">
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label="Your photo, with the frame" style={[styles.photo, bounds]}>
            <View style={styles.image}>
              <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
            </View>
            <Animated.View style={[styles.frame, frameStyle]} />
          </View>
        </GestureDetector>
      </Column>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { borderRadius: radii.sm, overflow: 'hidden' },
  image: { flex: 1, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderRadius: radii.sm,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    // The spread dims everything outside the frame.
    boxShadow: `0 0 0 1000px ${colors.backdrop}`,
  },
}));
