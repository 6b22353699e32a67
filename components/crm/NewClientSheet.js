import { useSession } from '../../hooks/useSession.js';
import { FormSheet, TextField } from '../ui/index.js';
import { CompanyListField } from './CompanyListField.js';
import { LeadPhoneField } from './LeadPhoneField.js';
import { useLeadForm } from './useLeadForm.js';

/** The short form for a lead. Closes with the saved lead. */
export function NewClientSheet({ initialName, onClose }) {
  const { channels } = useSession().company;
  const { form, leadId, saveValues } = useLeadForm(null, { name: initialName });

  return (
    <FormSheet
      title="New client"
      form={form}
      submitLabel="Add client"
      onSubmit={async (values) => onClose(await saveValues(values))}
    >
      <TextField form={form} name="name" label="Name" type="name" autoFocus nextFieldName="phone" />
      <LeadPhoneField form={form} leadId={leadId} nextFieldName="company" />
      <TextField form={form} name="company" label="Company" type="name" placeholder="Optional" />
      <CompanyListField form={form} name="channel" label="Channel" names={channels} />
    </FormSheet>
  );
}
