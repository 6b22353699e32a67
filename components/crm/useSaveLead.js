import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { UserError } from '../../domain/common/UserError.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { useSaveLeadMutation } from '../../store/leadApi.js';
import { useConflictResolution } from '../ui/index.js';
import { useLeadLoss } from './useLeadLoss.js';

const CONFLICT_FIELDS = {
  name: { label: 'Name' },
  company: { label: 'Company' },
  phone: { label: 'Phone', formatValue: (phone) => formatPhoneNumber(phone) },
  email: { label: 'Email' },
  siteAddress: { label: 'Site address' },
  status: { label: 'Status', formatValue: (status) => LEAD_STATUS_LABELS[status] },
  lossReason: { label: 'Reason lost' },
  source: { label: 'Source' },
  channel: { label: 'Channel' },
  region: { label: 'Region' },
};

/**
 * Returns saveLead({ id, record, values }), which resolves with the saved lead. When the status becomes
 * lost, it asks for the reason first and offers to close the lead's tasks and quotes afterwards.
 */
export function useSaveLead() {
  const [writeLead] = useSaveLeadMutation();
  const saveChange = useConflictResolution((change) => writeLead(change).unwrap(), CONFLICT_FIELDS);
  const { pickLossReason, offerToCloseRecords } = useLeadLoss();

  return async function saveLead({ id, record, values }) {
    if (values.status !== 'lost' || record?.status === 'lost') return saveChange({ id, record, values });
    const lossReason = await pickLossReason();
    if (lossReason === undefined) {
      throw new UserError(
        `No lossReason was chosen for Lead ${id}`,
        'Choose a reason to mark this lead lost.',
      );
    }
    const lead = await saveChange({ id, record, values: { ...values, lossReason } });
    if (lead.status === 'lost') await offerToCloseRecords(lead);
    return lead;
  };
}
