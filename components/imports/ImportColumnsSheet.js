import { useForm } from 'react-hook-form';
import { Column, FormSheet, OptionField, PickerField, Row, useOpenSheet } from '../ui/index.js';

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
      <Row align="flex-start" wrap>
        {Object.entries(fields).map(([name, { label }]) => (
          <Column key={name} style={{ flexBasis: '45%', flexGrow: 1 }}>
            <OptionField form={form} name={name} label={label} options={options} />
          </Column>
        ))}
      </Row>
    </FormSheet>
  );
}

/** Shows which of fields, { label } by name, the preview found. onChange receives a corrected columnMapping. */
export function ImportColumnsField({ fields, preview: { columns, columnMapping }, onChange }) {
  const openSheet = useOpenSheet();
  const mappedLabels = Object.keys(fields)
    .filter((name) => columnMapping[name] !== null)
    .map((name) => fields[name].label);
  const hasEveryColumn = mappedLabels.length === Object.keys(fields).length;

  async function changeColumns() {
    const correctedMapping = await openSheet(ImportColumnsSheet, { fields, columns, columnMapping });
    if (correctedMapping) onChange(correctedMapping);
  }

  return (
    <PickerField
      label="Columns found"
      valueLabel={hasEveryColumn ? `All ${mappedLabels.length}` : mappedLabels.join(', ')}
      icon="chevron-down"
      onPress={changeColumns}
    />
  );
}
