import { ImportOptionsCard } from '../../components/admin/ImportOptionsCard.js';
import { ImportPreviewList } from '../../components/admin/ImportPreviewList.js';
import { useImport } from '../../components/admin/useImport.js';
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
} from '../../components/ui/index.js';
import { formatCount } from '../../domain/common/formatting.js';

export function ImportScreen({ navigation }) {
  const showToast = useShowToast();
  const { options, previewQuery, progress, chooseFile, changeOptions, applyChanges } = useImport();
  const rowCount = previewQuery.currentData?.changes.length ?? 0;

  async function confirmImport() {
    await applyChanges();
    showToast({ message: `${formatCount(rowCount, 'row')} imported` });
    navigation.goBack();
  }

  const { commands, pendingName, errorMessage } = useCommands({ chooseFile, confirmImport });

  const renderPreview = (preview) => (
    <ImportPreviewList
      key={options.pickedFile.uri}
      preview={preview}
      optionsCard={
        <ImportOptionsCard preview={preview} priceListId={options.priceListId} onChange={changeOptions} />
      }
    />
  );

  return (
    <DetailLayout title="Import" subtitle={options?.pickedFile.fileName}>
      {options ? (
        <Column fill>
          <QueryBoundary query={previewQuery}>{renderPreview}</QueryBoundary>
        </Column>
      ) : (
        <ScrollContent>
          <EmptyState
            icon="upload"
            title="Import a spreadsheet"
            message="Use a CSV or XLSX file with a row per product: code, name, brand, size, pieces, coverage and price. Code and price alone update prices. You see a preview first."
          />
        </ScrollContent>
      )}
      <ActionBar
        errorMessage={errorMessage}
        header={progress !== null && <ProgressBar fraction={progress} label="Importing" />}
      >
        <Button
          label={options ? 'Another file' : 'Choose a file'}
          variant={options ? 'tinted' : 'solid'}
          fill
          onPress={commands.chooseFile}
        />
        {options && (
          <Button
            label={`Import ${formatCount(rowCount, 'row')}`}
            fill
            isDisabled={rowCount === 0 || previewQuery.isFetching}
            isLoading={pendingName === 'confirmImport'}
            onPress={commands.confirmImport}
          />
        )}
      </ActionBar>
    </DetailLayout>
  );
}
