import { useWatch } from 'react-hook-form';
import { normalizePhoneNumber } from '../../domain/common/phoneNumbers.js';
import { useSession } from '../../hooks/useSession.js';
import { useListLeadsWithPhoneQuery } from '../../store/leadApi.js';
import { PhoneField } from '../forms/PhoneField.js';
import { Notice } from '../ui/index.js';

/** Warns when another of the user's leads has the same number, however it was typed. */
export function LeadPhoneField({ form, leadId, nextFieldName }) {
  const { phoneCountry } = useSession().company;
  const phone = normalizePhoneNumber(useWatch({ control: form.control, name: 'phone' }), phoneCountry);
  const { currentData: leads } = useListLeadsWithPhoneQuery(phone, { skip: phone === null });
  const duplicateLead = leads?.find(({ id }) => id !== leadId);

  return (
    <>
      <PhoneField form={form} nextFieldName={nextFieldName} />
      <Notice
        tone="warning"
        message={duplicateLead && `You already have a lead with this number: ${duplicateLead.name}.`}
      />
    </>
  );
}
