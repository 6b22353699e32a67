import { useFormState } from 'react-hook-form';
import { ActionBar } from './ActionBar.js';
import { Button } from '../controls/Button.js';
import { DetailLayout } from './DetailLayout.js';
import { ScrollContent } from './ScrollContent.js';
import { useDiscardGuard } from '../sheets/useDiscardGuard.js';
import { FormSavingContext, useFormSubmission } from '../controls/formSubmission.js';

/**
 * A screen around a react-hook-form form. If onSubmit(values) rejects, the input stays and the error shows.
 * Otherwise onSaved receives its result, and may leave the screen without the discard confirmation.
 */
export function FormScreen({
  form,
  submitLabel,
  onSubmit,
  onSaved,
  hasUnsavedInput = false,
  children,
  ...layoutProps
}) {
  const { isDirty, errors } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty || hasUnsavedInput);
  const validationMessage = Object.keys(errors).length > 0 ? 'Check the highlighted fields.' : null;

  async function submitValues(values) {
    const result = await onSubmit(values);
    disableDiscardGuard();
    onSaved(result);
  }

  const submission = useFormSubmission(form, submitValues);

  return (
    <DetailLayout {...layoutProps}>
      <FormSavingContext value={submission.isSaving}>
        <ScrollContent form={form}>{children}</ScrollContent>
      </FormSavingContext>
      <ActionBar errorMessage={submission.errorMessage ?? validationMessage}>
        <Button label={submitLabel} fill isLoading={submission.isPending} onPress={submission.run} />
      </ActionBar>
    </DetailLayout>
  );
}
