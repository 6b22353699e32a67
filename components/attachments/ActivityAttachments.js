import { useListActivityAttachmentsInfiniteQuery } from '../../store/leadApi.js';
import { Button, getPagedItems, Notice } from '../ui/index.js';
import { AttachmentStrip } from './AttachmentStrip.js';

/** Shows activity.attachments, or reads them in pages if the timeline came without them. */
export function ActivityAttachments({ activity }) {
  const pagedQuery = useListActivityAttachmentsInfiniteQuery(
    { activityId: activity.id, ownerId: activity.ownerId },
    { skip: 'attachments' in activity },
  );
  const attachments = activity.attachments ?? getPagedItems(pagedQuery.currentData);
  const hasNextPage = Boolean(pagedQuery.currentData) && pagedQuery.hasNextPage;

  return (
    <>
      {attachments.length > 0 && <AttachmentStrip attachments={attachments} />}
      <Notice
        message={pagedQuery.error?.userMessage}
        action={{ label: 'Retry', onPress: () => pagedQuery.refetch() }}
      />
      {hasNextPage && (
        <Button
          label="Show more files"
          variant="outline"
          isLoading={pagedQuery.isFetchingNextPage}
          onPress={() => pagedQuery.fetchNextPage()}
        />
      )}
    </>
  );
}
