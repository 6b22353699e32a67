import { useForm } from 'react-hook-form';
import { FormSheet, OptionField, PickerField, useOpenSheet } from '../ui/index.js';

export function listColumnOptions(columns) {
  return columns.map(({ header, sample }, index) => ({
    value: index,
    label: header || `Column ${index + 1}`,
    description: sample,
  }));
}

/** Closes with the corrected columnMapping, from each field to a column index or null. */
function ImportColumnsSheet({ fields, columns, columnMapping, onClose }) {
  const form = useForm({ defaultValues: columnMapping });
  const options = [...listColumnOptions(columns), { value: null, label: 'Not in this file' }];

  return (
    <FormSheet
      title="Columns"
      subtitle="Where each detail is in your file"
      form={form}
      submitLabel="Use these columns"
      onSubmit={onClose}
    >
      {Object.entries(fields).map(([name, { label }]) => (
        <OptionField key={name} form={form} name={name} label={label} options={options} />
      ))}
    </FormSheet>
  );
}

/** Names the found or the missing fields, whichever are fewer. */
function formatFoundColumns(fields, columnMapping) {
  const formatLabels = (names) => names.map((name) => fields[name].label).join(', ');
  const foundNames = Object.keys(fields).filter((name) => columnMapping[name] !== null);
  const missingNames = Object.keys(fields).filter((name) => columnMapping[name] === null);
  if (missingNames.length === 0) return `All ${foundNames.length}`;
  return missingNames.length < foundNames.length
    ? `All except ${formatLabels(missingNames)}`
    : formatLabels(foundNames);
}

/** Shows which of fields, { label } by name, the preview found. onChange receives a corrected columnMapping. */
export function ImportColumnsField({ fields, preview: { columns, columnMapping }, onChange }) {
  const openSheet = useOpenSheet();

  async function changeColumns() {
    const correctedMapping = await openSheet(ImportColumnsSheet, { fields, columns, columnMapping });
    if (correctedMapping) onChange(correctedMapping);
  }

  return (
    <PickerField
      label="Columns found"
      valueLabel={formatFoundColumns(fields, columnMapping)}
      icon="chevron-down"
      onPress={changeColumns}
    />
  );
}
