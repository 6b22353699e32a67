import { useState } from 'react';
import { ImportColumnsField } from '../../components/imports/ImportColumnsSheet.js';
import { ImportLayout } from '../../components/imports/ImportLayout.js';
import { ImportPreviewList } from '../../components/imports/ImportPreviewList.js';
import { Card, CheckboxRow } from '../../components/ui/index.js';
import { splitIntoChunks } from '../../domain/common/arrays.js';
import { formatCount } from '../../domain/common/formatting.js';
import { LEAD_IMPORT_BATCH_SIZE, LEAD_IMPORT_FIELDS } from '../../domain/crm/leadImport.js';
import { useBatchWrite } from '../../hooks/useBatchWrite.js';
import { useApplyLeadImportMutation, usePreviewLeadImportQuery } from '../../store/leadImportApi.js';

export function LeadImportScreen() {
  const [options, setOptions] = useState(null);
  // A lead cannot be deleted, so a possible duplicate is left out by default.
  const [includesDuplicates, setIncludesDuplicates] = useState(false);
  const previewQuery = usePreviewLeadImportQuery(options, { skip: options === null });
  const [applyImport] = useApplyLeadImportMutation();
  const { progress, writeAll } = useBatchWrite((batch) => applyImport(batch).unwrap(), ['Lead']);
  const changes = previewQuery.currentData?.changes ?? [];
  const duplicateCount = changes.filter(({ isDuplicate }) => isDuplicate).length;
  const leads = changes
    .filter(({ isDuplicate }) => includesDuplicates || !isDuplicate)
    .map(({ lead }) => lead);

  function changeFile(pickedFile) {
    setOptions({ pickedFile, columnMapping: null });
    setIncludesDuplicates(false);
  }

  const renderOptions = (preview) => (
    <Card gap="sm">
      <ImportColumnsField
        fields={LEAD_IMPORT_FIELDS}
        preview={preview}
        onChange={(columnMapping) => setOptions({ ...options, columnMapping })}
      />
      {duplicateCount > 0 && (
        <CheckboxRow
          title="Import the duplicates too"
          subtitle={`${formatCount(duplicateCount, 'row has', 'rows have')} another lead’s phone number`}
          isChecked={includesDuplicates}
          onChange={setIncludesDuplicates}
        />
      )}
    </Card>
  );

  return (
    <ImportLayout
      title="Import leads"
      emptyMessage="Use a CSV or XLSX file with a row per lead. Only the name is needed. The leads become yours, and you see a preview first."
      noun="lead"
      pickedFile={options?.pickedFile}
      previewQuery={previewQuery}
      count={leads.length}
      progress={progress}
      onPickFile={changeFile}
      onImport={() => writeAll(splitIntoChunks(leads, LEAD_IMPORT_BATCH_SIZE))}
    >
      {(preview) => (
        <ImportPreviewList
          key={options.pickedFile.uri}
          preview={preview}
          optionsCard={renderOptions(preview)}
        />
      )}
    </ImportLayout>
  );
}
