import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';

// Space above an error message for its field.
const FIELD_HEIGHT = 96;

/** Holds the set of views that show a FieldError inside a form. */
export const ErrorViewsContext = createContext(null);

/** Returns the names of the fields in errors, react-hook-form's nested object. An array's own error is its `root`. */
function listInvalidFieldNames(errors, path = []) {
  if (typeof errors.message === 'string') return [path.filter((key) => key !== 'root').join('.')];
  return Object.entries(errors).flatMap(([key, nestedErrors]) =>
    nestedErrors ? listInvalidFieldNames(nestedErrors, [...path, key]) : [],
  );
}

function measureTop(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (left, top) => resolve(top)));
}

/** Scrolls to the topmost error after a failed submission, and clears an error whichever field corrects it. */
export function FormErrorProvider({ form, scrollViewRef, contentRef, children }) {
  const [errorViews] = useState(() => new Set());
  const { errors, submitCount } = useFormState({ control: form.control });

  const scrollToFirstError = useEffectEvent(async () => {
    if (errorViews.size === 0) return;
    const tops = await Promise.all([...errorViews].map((view) => measureTop(view, contentRef.current)));
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_HEIGHT) });
  });

  useEffect(() => {
    if (submitCount > 0) scrollToFirstError();
  }, [submitCount]);

  // react-hook-form revalidates only the field that changed.
  const revalidateFields = useEffectEvent(() => {
    const fieldNames = listInvalidFieldNames(errors);
    if (fieldNames.length > 0) form.trigger(fieldNames);
  });

  useEffect(() => form.watch(() => revalidateFields()).unsubscribe, [form]);

  return <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>;
}
