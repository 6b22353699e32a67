import { useForm, useWatch } from 'react-hook-form';
import { createFormResolver } from '../forms/createFormResolver.js';
import { Chip, FormSheet, Row, Text, TextField } from '../ui/index.js';

/** Confirms a rejection or a cancellation, and passes its reason to onSubmit. Closes with true once submitted. */
export function ReasonSheet({
  title,
  message,
  reasons = [],
  placeholder,
  schema,
  submitLabel,
  onSubmit,
  onClose,
}) {
  const form = useForm({ defaultValues: { reason: '' }, resolver: createFormResolver(schema) });
  const typedReason = useWatch({ control: form.control, name: 'reason' });

  async function submitReason({ reason }) {
    await onSubmit(reason);
    onClose(true);
  }

  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel} onSubmit={submitReason}>
      <Text color="secondaryText">{message}</Text>
      {reasons.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {reasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              isSelected={reason === typedReason}
              onPress={() => form.setValue('reason', reason)}
            />
          ))}
        </Row>
      )}
      <TextField form={form} name="reason" label="Reason" type="multiline" placeholder={placeholder} />
    </FormSheet>
  );
}
