import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { FormSheet, Text, TextField } from '../ui/index.js';

/** Confirms a rejection or a cancellation, and passes its reason to onSubmit. Closes with true once submitted. */
export function ReasonSheet({ title, message, placeholder, schema, submitLabel, onSubmit, onClose }) {
  const form = useForm({ defaultValues: { reason: '' }, resolver: yupResolver(schema) });

  async function submitReason({ reason }) {
    await onSubmit(reason);
    onClose(true);
  }

  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel} onSubmit={submitReason}>
      <Text color="secondaryText">{message}</Text>
      <TextField form={form} name="reason" label="Reason" type="multiline" placeholder={placeholder} />
    </FormSheet>
  );
}
