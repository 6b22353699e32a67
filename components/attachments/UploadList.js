import { Card, Column, FieldError, IconButton, ProgressBar, Row, Text } from '../ui/index.js';
import { PickedFileThumbnail } from './PickedFileList.js';

export function UploadList({ uploads, retryUpload, cancelUpload }) {
  return uploads.map((upload) => {
    const { pickedFile, progress, errorMessage } = upload;
    return (
      <Card key={upload.id} gap="sm">
        <Row>
          <PickedFileThumbnail pickedFile={pickedFile} />
          <Column gap="xs" fill>
            <Text variant="detailStrong" numberOfLines={1}>
              {pickedFile.fileName}
            </Text>
            {!errorMessage && <ProgressBar fraction={progress} label={`Uploading ${pickedFile.fileName}`} />}
          </Column>
          {errorMessage && (
            <IconButton
              icon="refresh-cw"
              label="Retry upload"
              variant="tinted"
              onPress={() => retryUpload(upload)}
            />
          )}
          <IconButton icon="x" label="Cancel upload" onPress={() => cancelUpload(upload)} />
        </Row>
        <FieldError message={errorMessage} />
      </Card>
    );
  });
}
