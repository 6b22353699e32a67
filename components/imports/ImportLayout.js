import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/common/formatting.js';
import { MAX_IMPORT_SIZE_BYTES } from '../../domain/common/limits.js';
import { UserError } from '../../domain/common/UserError.js';
import { validateFileSize } from '../../domain/media/attachments.js';
import { useServices } from '../../hooks/useServices.js';
import {
  ActionBar,
  Button,
  Column,
  DetailLayout,
  EmptyState,
  ProgressBar,
  QueryBoundary,
  ScrollContent,
  useCommands,
  useShowToast,
} from '../ui/index.js';

/**
 * An import screen: it picks a file, shows children(preview), and awaits onImport() for count records.
 * progress is from 0 to 1 during the import, and otherwise null.
 */
export function ImportLayout({
  title,
  emptyMessage,
  noun,
  pickedFile,
  previewQuery,
  count,
  progress,
  onPickFile,
  onImport,
  children,
}) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { pickers } = useServices().device;

  async function chooseFile() {
    // Providers report CSV files under many MIME types, so the server decides what it can read.
    const [file] = await pickers.pickFiles({ mimeTypes: ['*/*'], isMultiple: false });
    if (!file) return;
    const sizeError = validateFileSize(file, MAX_IMPORT_SIZE_BYTES);
    if (sizeError) {
      throw new UserError(
        `sizeBytes ${file.sizeBytes} exceeds MAX_IMPORT_SIZE_BYTES ${MAX_IMPORT_SIZE_BYTES}`,
        sizeError,
      );
    }
    onPickFile(file);
  }

  async function confirmImport() {
    await onImport();
    showToast({ message: `${formatCount(count, noun)} imported` });
    navigation.goBack();
  }

  const { commands, pendingName, errorMessage } = useCommands({ chooseFile, confirmImport });
  const isImporting = pendingName === 'confirmImport';

  return (
    <DetailLayout title={title} subtitle={pickedFile?.fileName}>
      {pickedFile ? (
        <Column fill style={isImporting && { pointerEvents: 'none' }}>
          <QueryBoundary query={previewQuery}>{children}</QueryBoundary>
        </Column>
      ) : (
        <ScrollContent>
          <EmptyState icon="upload" title="Import a spreadsheet" message={emptyMessage} />
        </ScrollContent>
      )}
      <ActionBar
        errorMessage={errorMessage}
        header={progress !== null && <ProgressBar fraction={progress} label="Importing" />}
      >
        <Button
          label={pickedFile ? 'Another file' : 'Choose a file'}
          variant={pickedFile ? 'tinted' : 'solid'}
          fill
          onPress={commands.chooseFile}
        />
        {pickedFile && (
          <Button
            label={count > 0 ? `Import ${formatCount(count, noun)}` : 'Import'}
            fill
            isDisabled={count === 0 || previewQuery.isFetching}
            isLoading={isImporting}
            onPress={commands.confirmImport}
          />
        )}
      </ActionBar>
    </DetailLayout>
  );
}
