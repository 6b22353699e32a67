import { FieldValue } from 'firebase-admin/firestore';
import { buildLeadSearchTokens } from '../../domain/common/searchTokens.js';
import { findRecords } from '../records.js';
import { buildImportedLeadId } from './importedLeadId.js';

function buildLeadDocument(ownerId, lead) {
  return {
    ...lead,
    ownerId,
    // A lead that arrives as lost has no lostAt, so the figures do not count its loss again.
    lossReason: null,
    lostAt: null,
    lastContactAt: null,
    openQuotes: {},
    searchTokens: buildLeadSearchTokens(lead),
    version: 1,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Creates those of leads that the caller has not imported before. Returns { addedCount }. */
export function applyLeadImport({ firestore, caller }, { leads }) {
  const leadsById = new Map(leads.map((lead) => [buildImportedLeadId(caller.id, lead), lead]));
  const ids = [...leadsById.keys()];

  return firestore.runTransaction(async (transaction) => {
    const storedLeads = await findRecords({ firestore, transaction }, 'Lead', ids, {
      fieldMask: ['version'],
    });
    const newIds = ids.filter((id, index) => storedLeads[index] === null);
    for (const id of newIds) {
      transaction.create(
        firestore.collection('Lead').doc(id),
        buildLeadDocument(caller.id, leadsById.get(id)),
      );
    }
    return { addedCount: newIds.length };
  });
}
