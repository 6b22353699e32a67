import { useForm } from 'react-hook-form';
import { IMPORT_FIELDS } from '../../domain/catalogue/importFields.js';
import { Column, FormSheet, OptionField, Row } from '../ui/index.js';

/** Closes with the corrected columnMapping, from each field to a column index or null. */
export function ImportColumnsSheet({ columns, columnMapping, onClose }) {
  const form = useForm({ defaultValues: columnMapping });
  const columnOptions = columns.map(({ header, sample }, index) => ({
    value: index,
    label: header || `Column ${index + 1}`,
    description: sample,
  }));
  const options = [...columnOptions, { value: null, label: 'Not in this file' }];

  return (
    <FormSheet
      title="Columns"
      subtitle="Where each detail is in your file"
      form={form}
      submitLabel="Use these columns"
      onSubmit={onClose}
    >
      <Row align="flex-start" wrap>
        {Object.entries(IMPORT_FIELDS).map(([name, { label }]) => (
          <Column key={name} style={{ flexBasis: '45%', flexGrow: 1 }}>
            <OptionField form={form} name={name} label={label} options={options} />
          </Column>
        ))}
      </Row>
    </FormSheet>
  );
}
