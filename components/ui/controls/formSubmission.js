import { createContext, useState } from 'react';
import { useAsyncAction } from '../feedback/useAsyncAction.js';

/** True while a form saves. Its fields are read-only then, because a later edit would be lost when the form closes. */
export const FormSavingContext = createContext(false);

/** Returns useAsyncAction's result for validating form and awaiting onSubmit(values), with isSaving for the latter. */
export function useFormSubmission(form, onSubmit) {
  const [isSaving, setIsSaving] = useState(false);

  async function saveValues(values) {
    setIsSaving(true);
    try {
      await onSubmit(values);
    } finally {
      setIsSaving(false);
    }
  }

  return { ...useAsyncAction(() => form.handleSubmit(saveValues)()), isSaving };
}
