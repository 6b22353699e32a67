import { useController } from 'react-hook-form';
import { CheckboxRow } from '../ui/index.js';

/** Edits the boolean form field `name`. */
export function CheckboxField({ form, name, ...rowProps }) {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return <CheckboxRow isChecked={value} onChange={onChange} {...rowProps} />;
}
