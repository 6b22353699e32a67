import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { generateId } from '../../domain/ids.js';
import { buildLeadSchema, EMPTY_LEAD_INPUT } from '../../domain/schemas/leadSchemas.js';
import { useSession } from '../../hooks/useSession.js';
import { useSaveLeadMutation } from '../../store/leadApi.js';
import { FormSheet, TextField } from '../ui/index.js';

/** The short form for a lead. Closes with the saved lead. */
export function NewClientSheet({ initialName, onClose }) {
  const { user, company } = useSession();
  const [saveLead] = useSaveLeadMutation();
  const [leadId] = useState(() => generateId());
  const form = useForm({
    defaultValues: { ...EMPTY_LEAD_INPUT, name: initialName, region: user.region },
    resolver: yupResolver(buildLeadSchema(company)),
  });

  async function createLead(values) {
    const lead = { ...values, id: leadId };
    await saveLead(lead).unwrap();
    onClose(lead);
  }

  return (
    <FormSheet title="New client" form={form} submitLabel="Add client" onSubmit={createLead}>
      <TextField form={form} name="name" label="Name" type="name" autoFocus nextFieldName="phone" />
      <TextField
        form={form}
        name="phone"
        label="Phone"
        type="phone"
        placeholder="Optional"
        nextFieldName="company"
      />
      <TextField form={form} name="company" label="Company" type="name" placeholder="Optional" />
    </FormSheet>
  );
}
