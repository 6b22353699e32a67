import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { findPhoneWarning } from '../../domain/common/phoneNumbers.js';
import { useSession } from '../../hooks/useSession.js';
import { Notice, TextField } from '../ui/index.js';

// Every number is too short while it is being typed.
const WARNING_DELAY_MS = 800;

/** Edits the form's optional `phone`, and warns about an unlikely number once typing pauses. */
export function PhoneField({ form, ...fieldProps }) {
  const { phoneCountry } = useSession().company;
  const text = useWatch({ control: form.control, name: 'phone' });
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), WARNING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <>
      <TextField form={form} name="phone" label="Phone" type="phone" placeholder="Optional" {...fieldProps} />
      <Notice tone="warning" message={text === debouncedText && findPhoneWarning(text, phoneCountry)} />
    </>
  );
}
