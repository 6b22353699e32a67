import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { generateId } from '../../domain/common/ids.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { buildLeadSchema } from '../../domain/crm/leadSchemas.js';
import { useSession } from '../../hooks/useSession.js';
import { useSaveLead } from './useSaveLead.js';
import { createFormResolver } from '../forms/createFormResolver.js';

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

/** storedLead is null for a new lead. saveValues(values) resolves with the saved lead. */
export function useLeadForm(storedLead, initialFields = {}) {
  const { user, company } = useSession();
  const saveLead = useSaveLead();
  const [leadId] = useState(() => storedLead?.id ?? generateId());
  const form = useForm({
    defaultValues: buildInput(storedLead ?? initialFields, user),
    resolver: createFormResolver(buildLeadSchema(company)),
  });

  const saveValues = (values) => saveLead({ id: leadId, record: storedLead, values });

  return { form, leadId, saveValues };
}
