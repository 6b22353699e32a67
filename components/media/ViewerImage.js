import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Icon, Spinner, Text } from '../ui/index.js';
import { useImageSource } from './MediaImage.js';

/** A whole image on the viewer's dark background, with its loading and failed states. */
export function ViewerImage({ url, label, size }) {
  const { source, attemptKey, handleError, reloadImage } = useImageSource(url);
  const [isLoaded, setIsLoaded] = useState(false);

  if (!source) {
    return (
      <Column gap="md" align="center" justify="center" style={size}>
        <Icon name="image" size={32} color="onPrimary" />
        <Text role="alert" color="onPrimary">
          This image didn’t load.
        </Text>
        <Button label="Retry" icon="refresh-cw" variant="header" onPress={reloadImage} />
      </Column>
    );
  }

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
