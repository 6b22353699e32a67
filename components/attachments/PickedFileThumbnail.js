import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/index.js';
import { IconTile } from '../ui/index.js';

const THUMBNAIL_SIZE = 44;

export function PickedFileThumbnail({ pickedFile: { uri, mimeType } }) {
  if (!mimeType.startsWith('image/')) return <IconTile icon="file-text" size={THUMBNAIL_SIZE} />;
  return <Image source={{ uri }} aria-hidden style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
});
