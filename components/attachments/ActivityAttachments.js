import { useListActivityAttachmentsInfiniteQuery } from '../../store/leadApi.js';
import { Button, getPagedItems, Notice, Spinner, UnreadableRow } from '../ui/index.js';
import { AttachmentCard } from './AttachmentCard.js';
import { AttachmentStrip } from './AttachmentStrip.js';

/** Reads activity's attachments in pages, the earliest first, and renders children(attachments). */
function PagedAttachments({ activity, children }) {
  const query = useListActivityAttachmentsInfiniteQuery({
    activityId: activity.id,
    ownerId: activity.ownerId,
  });

  return (
    <>
      {children(getPagedItems(query.currentData))}
      {query.isLoading && <Spinner size="small" />}
      <Notice
        message={query.error?.userMessage}
        action={{ label: 'Retry', onPress: () => query.refetch() }}
      />
      {Boolean(query.currentData) && query.hasNextPage && (
        <Button
          label="Show more files"
          variant="outline"
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

/** Shows activity.attachments, or reads them if the timeline came without them. */
export function ActivityAttachments({ activity }) {
  if (activity.attachments) return <AttachmentStrip attachments={activity.attachments} />;
  return (
    <PagedAttachments activity={activity}>
      {(attachments) => <AttachmentStrip attachments={attachments} />}
    </PagedAttachments>
  );
}

/** Lists activity's stored attachments, each with its menu. */
export function EditableActivityAttachments({ activity }) {
  const renderAttachment = (attachment) =>
    attachment.isUnreadable ? (
      <UnreadableRow key={attachment.id} />
    ) : (
      <AttachmentCard key={attachment.id} attachment={attachment} />
    );

  return (
    <PagedAttachments activity={activity}>
      {(attachments) => attachments.map(renderAttachment)}
    </PagedAttachments>
  );
}
