import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/index.js';
import { Button, Column, IconButton, IconTile, ListRow } from '../ui/index.js';
import { usePickAttachments } from './usePickAttachments.js';

const THUMBNAIL_SIZE = 44;

export function PickedFileThumbnail({ pickedFile: { uri, mimeType } }) {
  if (!mimeType.startsWith('image/')) return <IconTile icon="file-text" size={THUMBNAIL_SIZE} />;
  return <Image source={{ uri }} aria-hidden style={styles.image} />;
}

/** The files chosen in a form, before they are uploaded. */
export function PickedFileList({ pickedFiles, onChange }) {
  const pickAttachments = usePickAttachments();
  const addFiles = async () => onChange([...pickedFiles, ...(await pickAttachments())]);
  const removeFile = (pickedFile) => onChange(pickedFiles.filter((other) => other !== pickedFile));

  return (
    <Column gap="xs">
      {pickedFiles.map((pickedFile) => (
        <ListRow
          key={pickedFile.uri}
          title={pickedFile.fileName}
          leading={<PickedFileThumbnail pickedFile={pickedFile} />}
          trailing={
            <IconButton
              icon="x"
              label={`Remove ${pickedFile.fileName}`}
              variant="plain"
              onPress={() => removeFile(pickedFile)}
            />
          }
          padding="none"
        />
      ))}
      <Button label="Add photos or files" icon="camera" variant="outline" onPress={addFiles} />
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
});
