import { buildAttachmentThumbnailPath } from '../../domain/media/mediaPaths.js';
import { Thumbnail } from '../media/MediaImage.js';
import { IconTile, Row, Touchable, useToastAction } from '../ui/index.js';
import { useOpenAttachment } from './useOpenAttachment.js';

const THUMBNAIL_SIZE = 56;

export function AttachmentThumbnail({ attachment: { kind, url } }) {
  if (kind === 'document') return <IconTile icon="file-text" size={THUMBNAIL_SIZE} />;
  return <Thumbnail url={buildAttachmentThumbnailPath(url)} size={THUMBNAIL_SIZE} />;
}

export function AttachmentStrip({ attachments }) {
  const openAction = useToastAction(useOpenAttachment());

  return (
    <Row wrap>
      {attachments.map((attachment) => (
        <Touchable
          key={attachment.id}
          aria-label={`Open ${attachment.fileName}`}
          onPress={() => openAction.run(attachment, attachments)}
        >
          <AttachmentThumbnail attachment={attachment} />
        </Touchable>
      ))}
    </Row>
  );
}
