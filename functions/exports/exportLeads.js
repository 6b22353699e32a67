import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { getCompanySettings } from '../company/companySettings.js';
import { buildOwnedQuery, listExportRecords, listUserNames } from './exportQueries.js';
import { saveWorkbook } from './workbook.js';

const HEADERS_BY_TEXT_FIELD = {
  name: 'Name',
  company: 'Company',
  phone: 'Phone',
  email: 'Email',
  siteAddress: 'Site address',
  source: 'Source',
  channel: 'Channel',
  region: 'Region',
};
const FIELD_NAMES = [...Object.keys(HEADERS_BY_TEXT_FIELD), 'status', 'ownerId', 'createdAt'];

function buildColumns({ timeZone, userNames }) {
  return [
    ...Object.entries(HEADERS_BY_TEXT_FIELD).map(([fieldName, header]) => ({
      header,
      type: 'text',
      getValue: (lead) => lead[fieldName],
    })),
    { header: 'Status', type: 'text', getValue: ({ status }) => LEAD_STATUS_LABELS[status] },
    { header: 'Salesperson', type: 'text', getValue: ({ ownerId }) => userNames.get(ownerId) },
    {
      header: 'Created',
      type: 'date',
      getValue: ({ createdAt }) => getCalendarDate(createdAt.toMillis(), timeZone),
    },
  ];
}

export async function exportLeads(context, { ownerId }) {
  const query = buildOwnedQuery(context, 'Lead', ownerId).select(...FIELD_NAMES);
  const [{ timeZone }, userNames, leads] = await Promise.all([
    getCompanySettings(context),
    listUserNames(context),
    listExportRecords(query, { advice: 'Choose one person’s leads.' }),
  ]);
  const rows = leads.toSorted((first, second) => first.createdAt.toMillis() - second.createdAt.toMillis());

  return saveWorkbook(context, {
    kind: 'leads',
    title: `Leads ${getCalendarDate(Date.now(), timeZone)}`,
    sheets: [{ name: 'Leads', rows, columns: buildColumns({ timeZone, userNames }) }],
  });
}
