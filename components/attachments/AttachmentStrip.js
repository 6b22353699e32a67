import { formatFileSize } from '../../domain/common/formatting.js';
import { buildAttachmentThumbnailPath } from '../../domain/media/mediaPaths.js';
import { Thumbnail } from '../media/MediaImage.js';
import { IconTile, ListRow, Row, Spinner, Touchable, useToastAction } from '../ui/index.js';
import { useOpenAttachment } from './useOpenAttachment.js';

export function AttachmentThumbnail({ attachment: { kind, url }, size = 56 }) {
  if (kind === 'document') return <IconTile icon="file-text" size={size} />;
  return <Thumbnail url={buildAttachmentThumbnailPath(url)} size={size} />;
}

function DocumentRow({ attachment }) {
  const openAction = useToastAction(useOpenAttachment());

  return (
    <ListRow
      aria-label={`Open ${attachment.fileName}`}
      title={attachment.fileName}
      subtitle={formatFileSize(attachment.sizeBytes)}
      leading={<AttachmentThumbnail attachment={attachment} size={40} />}
      trailing={openAction.isPending && <Spinner size="small" />}
      padding="none"
      onPress={() => openAction.run(attachment)}
    />
  );
}

/** Photos as thumbnails, then documents by name. */
export function AttachmentStrip({ attachments }) {
  const openAttachment = useOpenAttachment();
  const images = attachments.filter(({ kind }) => kind === 'image');
  const documents = attachments.filter(({ kind }) => kind === 'document');

  return (
    <>
      {images.length > 0 && (
        <Row wrap>
          {images.map((image) => (
            <Touchable
              key={image.id}
              aria-label={`Open ${image.fileName}`}
              onPress={() => openAttachment(image, images)}
            >
              <AttachmentThumbnail attachment={image} />
            </Touchable>
          ))}
        </Row>
      )}
      {documents.map((attachment) => (
        <DocumentRow key={attachment.id} attachment={attachment} />
      ))}
    </>
  );
}
