import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme/index.js';
import { Notice, Row, Text } from '../ui/index.js';

const FADE_DURATION_MS = 250;
const MAX_ZOOM_SCALE = 3;

/**
 * The square picture of imageQuery, a result of useRoomImage. The query's `data` is the last picture until the
 * current design's arrives, and never a superseded design's. onTap receives { x, y }, each from 0 to 1.
 */
export function RoomPicture({
  imageQuery: { data, error, isFetching, refetch },
  label,
  size,
  visibleHeight,
  onTap,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const square = { width: size, height: size };
  // The library's own tap waits half a second for a double tap.
  const tapGesture = Gesture.Tap()
    .withTestId('room-tap')
    .maxDistance(spacing.md)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x: x / size, y: y / size }));

  return (
    <View style={[styles.frame, { width: size, height: visibleHeight }]}>
      <ResumableZoom maxScale={MAX_ZOOM_SCALE} tapsEnabled={false}>
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false} style={square}>
            {data && (
              <Image
                source={{ uri: data.uri }}
                accessible
                accessibilityLabel={label}
                cachePolicy="none"
                allowDownscaling={false}
                transition={FADE_DURATION_MS}
                style={styles.image}
              />
            )}
          </View>
        </GestureDetector>
      </ResumableZoom>
      <View style={[StyleSheet.absoluteFill, styles.overlay, !data && styles.centered]}>
        {isFetching && (
          <Row style={styles.progress}>
            <ActivityIndicator aria-label="Loading" color={colors.onPrimary} />
            <Text variant="detailStrong" color="onPrimary">
              Laying tiles…
            </Text>
          </Row>
        )}
        {error && !isFetching && (
          <Notice
            message={`${data ? 'The picture isn’t updated.' : 'The room didn’t load.'} ${error.userMessage}`}
            action={{ label: 'Retry', onPress: () => refetch() }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.neutralTint },
  image: { flex: 1, pointerEvents: 'none' },
  overlay: { padding: spacing.md, pointerEvents: 'box-none' },
  centered: { justifyContent: 'center' },
  progress: {
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.imageControlFill,
  },
}));
