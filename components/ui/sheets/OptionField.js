import { useController } from 'react-hook-form';
import { PickerField } from '../controls/PickerField.js';
import { OptionSheet } from './OptionSheet.js';
import { useOpenSheet } from './sheetRequests.js';

export function listOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/** Returns options for names that are their own labels, followed by one for the empty value. */
export function listNameOptions(names) {
  return [...names.map((name) => ({ value: name, label: name })), { value: '', label: 'Not set' }];
}

/** Edits the form field `name` through an OptionSheet. A stored value that is no longer an option still shows. */
export function OptionField({ form, name, label, options, fill }) {
  const openSheet = useOpenSheet();
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange } = field;

  async function changeValue() {
    const chosenValue = await openSheet(OptionSheet, { title: label, options, selectedValue: value });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return (
    <PickerField
      label={label}
      valueLabel={value === '' ? '' : (options.find((option) => option.value === value)?.label ?? value)}
      icon="chevron-down"
      errorMessage={fieldState.error?.message}
      fill={fill}
      onPress={changeValue}
    />
  );
}
