import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import {
  buildSignaturePath,
  MAX_SIGNATURE_POINT_COUNT,
  SIGNATURE_SIZE,
} from '../../domain/orders/signature.js';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme/index.js';
import { SecondaryText } from '../ui/index.js';

const { width: WIDTH, height: HEIGHT } = SIGNATURE_SIZE;
const STROKE_WIDTH = 4;

export function isSignatureFull(strokes) {
  return strokes.reduce((count, { points }) => count + points.length / 2, 0) >= MAX_SIGNATURE_POINT_COUNT;
}

function addPoint(strokes, point, isNewStroke) {
  if (isSignatureFull(strokes)) return strokes;
  if (isNewStroke || strokes.length === 0) return [...strokes, { points: point }];
  return [...strokes.slice(0, -1), { points: [...strokes.at(-1).points, ...point] }];
}

/** Draws strokes in SIGNATURE_SIZE's coordinates. setStrokes is their React state setter. */
export function SignaturePad({ strokes, setStrokes }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [padWidth, setPadWidth] = useState(WIDTH);

  function drawTo({ x, y }, isNewStroke) {
    const scaleCoordinate = (value, maxValue) =>
      Math.min(Math.max(Math.round((value * WIDTH) / padWidth), 0), maxValue);
    setStrokes((currentStrokes) =>
      addPoint(currentStrokes, [scaleCoordinate(x, WIDTH), scaleCoordinate(y, HEIGHT)], isNewStroke),
    );
  }

  // With no minimum distance the pad takes the touch before the sheet's scroll view can.
  const drawGesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => drawTo(event, true))
    .onUpdate((event) => drawTo(event, false));

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        role="img"
        aria-label={strokes.length > 0 ? 'Signature pad, signed' : 'Signature pad, empty'}
        collapsable={false}
        onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          {strokes.length === 0 && <SecondaryText>Sign here</SecondaryText>}
        </View>
        <Svg
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          width="100%"
          height="100%"
          style={[StyleSheet.absoluteFill, styles.drawing]}
        >
          <Path
            d={buildSignaturePath(strokes)}
            fill="none"
            stroke={colors.text}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: { aspectRatio: WIDTH / HEIGHT, borderRadius: radii.lg, backgroundColor: colors.background },
  baseline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.fieldBorder,
    pointerEvents: 'none',
  },
  drawing: { pointerEvents: 'none' },
}));
