import { useFormState } from 'react-hook-form';
import { Button } from '../controls/Button.js';
import { FormSavingContext, useFormSubmission } from '../controls/formSubmission.js';
import { Sheet } from './Sheet.js';

/** A sheet around a react-hook-form form. If onSubmit(values) rejects, the input stays and the error shows. */
export function FormSheet({ form, submitLabel, onSubmit, hasUnsavedInput, ...sheetProps }) {
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmission(form, onSubmit);

  return (
    <FormSavingContext value={submission.isSaving}>
      <Sheet
        form={form}
        hasUnsavedInput={isDirty || hasUnsavedInput}
        errorMessage={submission.errorMessage}
        footer={<Button label={submitLabel} fill isLoading={submission.isPending} onPress={submission.run} />}
        {...sheetProps}
      />
    </FormSavingContext>
  );
}
