import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Icon, Spinner, Text } from '../ui/index.js';
import { useImageSource } from './MediaImage.js';

/** A whole image on the viewer's dark background, with a spinner until it loads. */
export function ViewerImage({ url, label, size, onFailure }) {
  const { source, attemptKey, handleError } = useImageSource(url);
  const [isLoaded, setIsLoaded] = useState(false);

  const hasFailed = source === null;

  useEffect(() => {
    if (hasFailed) onFailure(url);
  }, [hasFailed, onFailure, url]);

  if (hasFailed) return <Column style={size} />;

  return (
    <Column justify="center" style={size}>
      {!isLoaded && <Spinner color="onPrimary" />}
      <Image
        key={attemptKey}
        source={source}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="memory-disk"
        onLoad={() => setIsLoaded(true)}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}

/** Goes above the gallery, whose gesture layer would take the touches of a button inside it. */
export function ViewerFailure({ onRetry }) {
  return (
    <Column
      gap="md"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, { pointerEvents: 'box-none' }]}
    >
      <Icon name="image" size={32} color="onPrimary" />
      <Text role="alert" color="onPrimary">
        This image didn’t load.
      </Text>
      <Button label="Retry" icon="refresh-cw" variant="header" onPress={onRetry} />
    </Column>
  );
}
