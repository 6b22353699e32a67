import { ImportOptionsCard } from '../../components/admin/ImportOptionsCard.js';
import { useImport } from '../../components/admin/useImport.js';
import { ImportLayout } from '../../components/imports/ImportLayout.js';
import { ImportPreviewList } from '../../components/imports/ImportPreviewList.js';
import { Notice, ScrollContent } from '../../components/ui/index.js';

/** Returns the choice that must precede the preview, in the user's words, or null. */
function findPendingChoice({ columnMapping, priceColumnChoices }, { priceListId }) {
  if (columnMapping.price === null) {
    return priceColumnChoices.length > 0
      ? 'More than one column could be the price. Choose which to import.'
      : null;
  }
  return priceListId === undefined ? 'Choose the price list that the prices go to.' : null;
}

export function ImportScreen() {
  const { options, previewQuery, progress, selectFile, changeOptions, applyChanges } = useImport();
  const preview = previewQuery.currentData;
  const pendingChoice = preview && findPendingChoice(preview, options);
  // Another list, column or basis gives other prices, which the admin has not confirmed.
  const changeSheetOptions = (changes) =>
    changeOptions({ ...changes, answers: options.answers.filter(({ kind }) => kind !== 'price') });

  function renderPreview() {
    const optionsCard = (
      <ImportOptionsCard preview={preview} options={options} onChange={changeSheetOptions} />
    );
    if (pendingChoice) {
      return (
        <ScrollContent>
          <Notice tone="info" message={pendingChoice} />
          {optionsCard}
        </ScrollContent>
      );
    }
    return (
      <ImportPreviewList
        key={options.pickedFile.uri}
        preview={preview}
        optionsCard={optionsCard}
        onAnswer={(answers) => changeOptions({ answers: [...options.answers, ...answers] })}
      />
    );
  }

  return (
    <ImportLayout
      title="Import"
      emptyMessage="Use a CSV or XLSX file with a row per product: code, name, brand, size, pieces, coverage and price. Code and price alone update prices. You see a preview first."
      noun="row"
      pickedFile={options?.pickedFile}
      previewQuery={previewQuery}
      count={preview && !pendingChoice ? preview.changes.length : 0}
      progress={progress}
      onPickFile={selectFile}
      onImport={applyChanges}
    >
      {renderPreview}
    </ImportLayout>
  );
}
