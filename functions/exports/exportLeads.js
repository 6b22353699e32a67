import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { getCompanySettings } from '../company/companySettings.js';
import { getUsersById } from '../users/getUsersById.js';
import { buildOwnedQuery, listExportRecords } from './exportQueries.js';
import { saveWorkbook } from './workbook.js';

const COLUMNS = [
  { header: 'Name', type: 'text', key: 'name' },
  { header: 'Company', type: 'text', key: 'company' },
  { header: 'Phone', type: 'text', key: 'phone' },
  { header: 'Email', type: 'text', key: 'email' },
  { header: 'Site address', type: 'text', key: 'siteAddress' },
  { header: 'Source', type: 'text', key: 'source' },
  { header: 'Channel', type: 'text', key: 'channel' },
  { header: 'Region', type: 'text', key: 'region' },
  { header: 'Status', type: 'text', key: 'statusLabel' },
  { header: 'Loss reason', type: 'text', key: 'lossReason' },
  { header: 'Salesperson', type: 'text', key: 'ownerName' },
  { header: 'Created', type: 'date', key: 'createdOn' },
];
// Omits searchTokens, which are most of a lead's size.
const FIELD_NAMES = [
  'name',
  'company',
  'phone',
  'email',
  'siteAddress',
  'source',
  'channel',
  'region',
  'status',
  'lossReason',
  'ownerId',
  'createdAt',
];

export async function exportLeads(context, { ownerId }) {
  const query = buildOwnedQuery(context, 'Lead', ownerId).select(...FIELD_NAMES);
  const [{ timeZone }, usersById, leads] = await Promise.all([
    getCompanySettings(context),
    getUsersById(context),
    listExportRecords(query, { advice: 'Choose one person’s leads.' }),
  ]);
  leads.sort((first, second) => first.createdAt.toMillis() - second.createdAt.toMillis());
  const rows = leads.map((lead) => ({
    ...lead,
    statusLabel: LEAD_STATUS_LABELS[lead.status],
    ownerName: usersById.get(lead.ownerId)?.name,
    createdOn: getCalendarDate(lead.createdAt.toMillis(), timeZone),
  }));

  return saveWorkbook(context, {
    kind: 'leads',
    title: `Leads ${getCalendarDate(Date.now(), timeZone)}`,
    sheets: [{ name: 'Leads', rows, columns: COLUMNS }],
  });
}
