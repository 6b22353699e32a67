import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { ViewerFailure, ViewerImage } from '../../components/media/ViewerImage.js';
import { Badge, IconButton, OverlayHeader } from '../../components/ui/index.js';
import { createThemedStyles } from '../../theme/index.js';

/** Shows each of route.params.urls whole, with pinch and double-tap zoom. */
export function ImageViewerScreen({ navigation, route }) {
  const { title, urls, initialIndex } = route.params;
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [imageIndex, setImageIndex] = useState(initialIndex);
  const [failedUrls, setFailedUrls] = useState([]);
  const [retryCount, setRetryCount] = useState(0);
  const addFailedUrl = useCallback((url) => setFailedUrls((otherUrls) => [...otherUrls, url]), []);

  function reloadImages() {
    setFailedUrls([]);
    setRetryCount(retryCount + 1);
  }

  return (
    <View style={styles.screen}>
      <Gallery
        key={retryCount}
        data={urls}
        initialIndex={imageIndex}
        keyExtractor={(url) => url}
        onIndexChange={setImageIndex}
        renderItem={(url) => (
          <ViewerImage url={url} label={title} size={{ width, height }} onFailure={addFailedUrl} />
        )}
      />
      {failedUrls.includes(urls[imageIndex]) && <ViewerFailure onRetry={reloadImages} />}
      <OverlayHeader>
        <IconButton icon="x" label="Close" variant="overlay" onPress={() => navigation.goBack()} />
        {urls.length > 1 && <Badge label={`${imageIndex + 1} of ${urls.length}`} />}
      </OverlayHeader>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
}));
