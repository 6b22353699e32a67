import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { createThemedStyles, radii } from '../../theme/index.js';
import { Icon } from '../ui/index.js';

/** Returns a null source when url is null or cannot be loaded. The first failure may be an expired token. */
export function useImageSource(url) {
  const { mediaStore } = useServices();
  const initialSource = useMemo(() => (url ? mediaStore.getImageSource(url) : null), [mediaStore, url]);
  const [retry, setRetry] = useState(null);
  // Going offline resets the retry state, so the image loads again on reconnection.
  const isOffline = useSelector((state) => state.connection.isOffline);
  const hasRetried = retry !== null && retry.url === url;
  if (isOffline && hasRetried) setRetry(null);

  async function handleError() {
    if (isOffline) return;
    const source = hasRetried ? null : await mediaStore.renewImageSource(url).catch(() => null);
    setRetry({ url, source });
  }

  return {
    source: hasRetried ? retry.source : initialSource,
    attemptKey: `${hasRetried}-${isOffline}`,
    handleError,
  };
}

/** An image from the media store, or a placeholder when there is none. */
export function MediaImage({ url, label, contentFit = 'cover', style }) {
  const styles = useStyles();
  const { source, attemptKey, handleError } = useImageSource(url);

  return (
    <View style={[styles.frame, style]}>
      {source ? (
        <Image
          key={attemptKey}
          source={source}
          recyclingKey={url}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image" color="secondaryText" />
      )}
    </View>
  );
}

/** A square image with a hairline edge, so a white tile stands out from a white card. */
export function Thumbnail({ url, size = 52 }) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size < 44 ? radii.sm : radii.md };
  return <MediaImage url={url} style={[styles.thumbnail, shape]} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.neutralTint,
  },
  thumbnail: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.imageBorder },
}));
