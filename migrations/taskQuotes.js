import { updateDocuments } from './documentUpdates.js';

const FOLLOW_UP_TITLE_PATTERN = /^Follow up on (Q-\d+-\d+)$/;

async function findRootQuoteId(firestore, { title, leadId }) {
  const [, number] = title.match(FOLLOW_UP_TITLE_PATTERN) ?? [];
  if (!number) return null;
  const query = firestore.collection('Quote').where('leadId', '==', leadId).where('number', '==', number);
  const [snapshot] = (await query.select('rootQuoteId').get()).docs;
  return snapshot ? (snapshot.get('rootQuoteId') ?? snapshot.id) : null;
}

/** In format 1, only the suggested title tied a follow-up to its quote. */
export function linkTasksToQuotes({ firestore }) {
  return updateDocuments(firestore.collection('Task').select('title', 'leadId', 'quoteId'), async (task) =>
    'quoteId' in task ? {} : { quoteId: await findRootQuoteId(firestore, task) },
  );
}
