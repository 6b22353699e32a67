import { useForm } from 'react-hook-form';
import { passwordResetSchema } from '../../domain/company/accountSchemas.js';
import { useSendPasswordResetMutation } from '../../store/accountApi.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { FormSheet, Text, TextField } from '../ui/index.js';

/** Closes with the address that the link was sent to. */
export function PasswordResetSheet({ initialEmail, onClose }) {
  const [sendPasswordReset] = useSendPasswordResetMutation();
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: createFormResolver(passwordResetSchema),
  });

  async function sendLink({ email }) {
    await sendPasswordReset(email).unwrap();
    onClose(email);
  }

  return (
    <FormSheet title="Reset your password" form={form} submitLabel="Send reset link" onSubmit={sendLink}>
      <Text color="secondaryText">We’ll email you a link to choose a new password.</Text>
      <TextField
        form={form}
        name="email"
        label="Email"
        type="email"
        autoComplete="email"
        placeholder="name@company.com"
      />
    </FormSheet>
  );
}
