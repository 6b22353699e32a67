import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { useSaveLeadMutation } from '../../store/leadApi.js';
import { useConflictResolution } from '../ui/index.js';

const CONFLICT_FIELDS = {
  name: { label: 'Name' },
  company: { label: 'Company' },
  phone: { label: 'Phone', formatValue: (phone) => formatPhoneNumber(phone) },
  email: { label: 'Email' },
  siteAddress: { label: 'Site address' },
  status: { label: 'Status', formatValue: (status) => LEAD_STATUS_LABELS[status] },
  source: { label: 'Source' },
  channel: { label: 'Channel' },
  region: { label: 'Region' },
};

/** Returns saveLead({ id, record, values }), which resolves with the saved lead. */
export function useSaveLead() {
  const [writeLead] = useSaveLeadMutation();
  return useConflictResolution((change) => writeLead(change).unwrap(), CONFLICT_FIELDS);
}
