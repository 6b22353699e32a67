import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { generateId } from '../../domain/common/ids.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { buildLeadSchema } from '../../domain/crm/leadSchemas.js';
import { useSession } from '../../hooks/useSession.js';
import { useSaveLeadMutation } from '../../store/leadApi.js';

function buildInput(lead, user) {
  return {
    name: lead.name ?? '',
    company: lead.company ?? '',
    phone: formatPhoneNumber(lead.phone ?? ''),
    email: lead.email ?? '',
    siteAddress: lead.siteAddress ?? '',
    source: lead.source ?? '',
    channel: lead.channel ?? '',
    region: lead.region ?? user.region,
    status: lead.status ?? 'new',
  };
}

/** initialLead is a stored lead, or some fields of a new one. saveValues(values) resolves with the saved lead. */
export function useLeadForm(initialLead) {
  const { user, company } = useSession();
  const [saveLead] = useSaveLeadMutation();
  const [leadId] = useState(() => initialLead.id ?? generateId());
  const form = useForm({
    defaultValues: buildInput(initialLead, user),
    resolver: yupResolver(buildLeadSchema(company)),
  });

  async function saveValues({ status, ...fields }) {
    // An order can mark the lead won while the form is open, so an untouched status is not written.
    const lead = { ...fields, ...(status !== initialLead.status && { status }), id: leadId };
    await saveLead(lead).unwrap();
    return lead;
  }

  return { form, leadId, saveValues };
}
