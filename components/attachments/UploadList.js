import { Column, FieldError, IconButton, ProgressBar, Row, SecondaryText, Text } from '../ui/index.js';
import { PickedFileThumbnail } from './PickedFileThumbnail.js';

const MAX_VISIBLE_UPLOAD_COUNT = 2;

/** Without onRetry, a failed upload has no button of its own. */
export function UploadRow({ upload, onRetry, onCancel }) {
  const { pickedFile, status, progress, errorMessage } = upload;
  const { fileName } = pickedFile;

  return (
    <Column gap="xs">
      <Row>
        <PickedFileThumbnail pickedFile={pickedFile} />
        <Column gap="xs" fill>
          <Text variant="detailStrong" numberOfLines={2}>
            {fileName}
          </Text>
          {status === 'uploading' && <ProgressBar fraction={progress} label={`Uploading ${fileName}`} />}
        </Column>
        {status === 'failed' && onRetry && (
          <IconButton
            icon="refresh-cw"
            label="Retry upload"
            variant="tinted"
            onPress={() => onRetry(upload)}
          />
        )}
        <IconButton
          icon="x"
          label={status === 'uploading' ? 'Cancel upload' : `Remove ${fileName}`}
          onPress={() => onCancel(upload)}
        />
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

/** For a fixed bar, so it shows only the first few uploads, with failures before the others. */
export function UploadList({ uploads, retryUpload, cancelUpload }) {
  if (uploads.length === 0) return null;
  const orderedUploads = [
    ...uploads.filter((upload) => upload.errorMessage),
    ...uploads.filter((upload) => !upload.errorMessage),
  ];
  const hiddenCount = uploads.length - MAX_VISIBLE_UPLOAD_COUNT;

  return (
    <Column gap="sm">
      {orderedUploads.slice(0, MAX_VISIBLE_UPLOAD_COUNT).map((upload) => (
        <UploadRow key={upload.id} upload={upload} onRetry={retryUpload} onCancel={cancelUpload} />
      ))}
      {hiddenCount > 0 && <SecondaryText>and {hiddenCount} more</SecondaryText>}
    </Column>
  );
}
