import { StyleSheet } from 'react-native';
import { formatFileSize, formatRelativeDay, joinDetails } from '../../domain/common/formatting.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useFileActions } from '../media/useFileActions.js';
import { useSession } from '../../hooks/useSession.js';
import { useRemoveAttachmentMutation } from '../../store/attachmentApi.js';
import { spacing } from '../../theme/index.js';
import {
  Card,
  IconButton,
  ListRow,
  MenuSheet,
  Spinner,
  useConfirmDeletion,
  useOpenSheet,
  useToastAction,
} from '../ui/index.js';
import { AttachmentThumbnail } from './AttachmentStrip.js';
import { useOpenAttachment } from './useOpenAttachment.js';

export function AttachmentCard({ attachment }) {
  const { fileName, sizeBytes, uploadedAt, ownerId } = attachment;
  const openSheet = useOpenSheet();
  const confirmDeletion = useConfirmDeletion();
  const currentTime = useCurrentTime();
  const isOwner = ownerId === useSession().user.id;
  const openAttachment = useOpenAttachment();
  const { shareFile, saveFile } = useFileActions();
  const [removeAttachment] = useRemoveAttachmentMutation();
  const { run, isPending } = useToastAction((action) => action(attachment));

  async function confirmRemoval() {
    if (await confirmDeletion('file')) await removeAttachment(attachment).unwrap();
  }

  function openMenu() {
    const actions = [
      { label: 'Share', icon: 'share-2', onPress: () => run(shareFile) },
      { label: 'Save to files', icon: 'download', onPress: () => run(saveFile) },
      isOwner && {
        label: 'Remove',
        icon: 'trash-2',
        isDestructive: true,
        onPress: () => run(confirmRemoval),
      },
    ];
    openSheet(MenuSheet, { title: fileName, actions });
  }

  return (
    <Card gap="none" style={styles.card}>
      <ListRow
        title={fileName}
        subtitle={joinDetails(formatFileSize(sizeBytes), formatRelativeDay(uploadedAt, currentTime))}
        leading={<AttachmentThumbnail attachment={attachment} />}
        onPress={() => run(openAttachment)}
        style={styles.row}
      />
      {isPending ? (
        <Spinner size="small" />
      ) : (
        <IconButton
          icon="more-vertical"
          label={`Actions for ${fileName}`}
          variant="plain"
          onPress={openMenu}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  row: { flex: 1 },
});
