import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { MediaImage } from '../media/MediaImage.js';
import { IconButton, Row, Touchable } from '../ui/index.js';

/** A swipeable strip of imageUrls. The cached thumbnail shows until they load. */
export function ProductGallery({ product, imageUrls }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, height: windowHeight } = useWindowDimensions();
  const height = Math.min(width, windowHeight * 0.45);
  const [imageIndex, setImageIndex] = useState(0);

  function openViewer() {
    navigation.navigate('ImageViewer', { title: product.name, urls: imageUrls, initialIndex: imageIndex });
  }

  return (
    <View style={{ height }}>
      <MediaImage url={product.thumbnailUrl} style={StyleSheet.absoluteFill} />
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setImageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {imageUrls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={`${product.name}, image ${index + 1} of ${imageUrls.length}`}
            onPress={openViewer}
          >
            <MediaImage url={url} style={[styles.image, { width, height }]} />
          </Touchable>
        ))}
      </ScrollView>
      {imageUrls.length > 1 && (
        <Row gap="xs" style={styles.pageDots}>
          {imageUrls.map((url, index) => (
            <View key={url} style={[styles.dot, index === imageIndex && styles.currentDot]} />
          ))}
        </Row>
      )}
      {imageUrls.length > 0 && (
        <IconButton
          icon="maximize-2"
          label="View the whole tile"
          variant="overlay"
          onPress={openViewer}
          style={styles.zoomButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { backgroundColor: 'transparent' },
  pageDots: {
    position: 'absolute',
    bottom: radii.xl + spacing.md,
    alignSelf: 'center',
    padding: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.imageControlFill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onPrimary, opacity: 0.55 },
  currentDot: { width: 18, opacity: 1 },
  zoomButton: { position: 'absolute', right: spacing.md, bottom: radii.xl + spacing.md },
}));
