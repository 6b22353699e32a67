import { joinDetails } from '../../domain/common/formatting.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { getCompanySettings } from '../company/companySettings.js';
import { listRecords } from '../records.js';
import { buildImportedLeadId, IDENTITY_FIELD_NAMES } from './importedLeadId.js';

function listOwnLeads(context) {
  const query = context.firestore.collection('Lead').where('ownerId', '==', context.caller.id);
  return listRecords(context, query.select(...IDENTITY_FIELD_NAMES));
}

/** Leaves out the entries that are stored or repeated, and flags one whose phone is already in use. */
function listChanges(entries, storedLeads, ownerId) {
  const knownIds = new Set(storedLeads.flatMap((lead) => [lead.id, buildImportedLeadId(ownerId, lead)]));
  const holdersByPhone = new Map(storedLeads.map(({ phone, name }) => [phone, `your lead ${name}`]));

  return entries.flatMap(({ row, sheetName, lead }) => {
    const id = buildImportedLeadId(ownerId, lead);
    if (knownIds.has(id)) return [];
    knownIds.add(id);
    const { name, company, phone, status } = lead;
    const isDuplicate = phone !== null && holdersByPhone.has(phone);
    if (!isDuplicate) holdersByPhone.set(phone, `${name} in row ${row}`);
    const summary = isDuplicate
      ? `${formatPhoneNumber(phone)} is also the number of ${holdersByPhone.get(phone)}`
      : joinDetails(company, phone && formatPhoneNumber(phone), LEAD_STATUS_LABELS[status]);
    return [{ row, sheetName, isNew: true, isDuplicate, name, summary, lead }];
  });
}

export async function previewLeadImport(context, { fileName, fileBase64, columnMapping }) {
  const { caller } = context;
  // Loaded on demand, so that other functions start without the CSV and XLSX libraries.
  const [{ parseLeadSheet }, storedLeads, company] = await Promise.all([
    import('./parseLeadSheet.js'),
    listOwnLeads(context),
    getCompanySettings(context),
  ]);
  const { entries, ...sheet } = await parseLeadSheet(
    { fileName, bytes: Buffer.from(fileBase64, 'base64') },
    { columnMapping, company, defaultRegion: caller.region },
  );
  const changes = listChanges(entries, storedLeads, caller.id);
  return { ...sheet, changes, unchangedCount: entries.length - changes.length };
}
