import { updateDocuments } from './documentUpdates.js';

async function findLastContactAt(firestore, leadId) {
  const query = firestore.collection('Activity').where('leadId', '==', leadId).where('at', '<=', new Date());
  const [snapshot] = (await query.orderBy('at', 'desc').limit(1).select('at').get()).docs;
  return snapshot?.get('at') ?? null;
}

/** Gives each lead without a last contact the time of its latest past activity, or null. */
export function addLastContacts({ firestore }) {
  return updateDocuments(firestore.collection('Lead').select('lastContactAt'), async (lead, leadId) => {
    const lastContactAt = lead.lastContactAt ?? (await findLastContactAt(firestore, leadId));
    return lastContactAt === lead.lastContactAt ? {} : { lastContactAt };
  });
}
