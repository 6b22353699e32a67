import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { useSession } from '../../hooks/useSession.js';
import { createFormResolver } from './createFormResolver.js';
import { FormSheet, TextField } from '../ui/index.js';

/** Asks for one number, validated by buildSchema(locale). Closes with { value }. */
export function DecimalSheet({ title, subtitle, initialValue = '', buildSchema, onClose, ...fieldProps }) {
  const { locale } = useSession().company;
  const form = useForm({
    defaultValues: { value: formatDecimalInput(initialValue, locale) },
    resolver: createFormResolver(object({ value: buildSchema(locale) })),
  });

  return (
    <FormSheet title={title} subtitle={subtitle} form={form} submitLabel="Done" onSubmit={onClose}>
      <TextField form={form} name="value" type="decimal" autoFocus {...fieldProps} />
    </FormSheet>
  );
}
