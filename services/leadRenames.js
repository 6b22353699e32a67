import { doc, where } from 'firebase/firestore/lite';
import { buildQuoteSearchTokens } from '../domain/common/searchTokens.js';
import { buildClientFields } from '../domain/quotes/quoteDrafts.js';
import { filterByOwner, listRecords } from './records.js';

/**
 * Adds to batch the writes that copy lead's name to its tasks, decks and drafts, and its company to the drafts.
 * Sent quotes and orders keep theirs.
 * A copy does not increment its record's version, so it conflicts with no open editor.
 */
export async function addRenameWrites(firestore, batch, lead) {
  const { name } = lead;
  const clientFields = buildClientFields(lead);
  const filters = [...filterByOwner(lead.ownerId), where('leadId', '==', lead.id)];
  const [tasks, decks, drafts] = await Promise.all([
    listRecords(firestore, 'Task', ...filters),
    listRecords(firestore, 'Deck', ...filters),
    listRecords(firestore, 'Quote', ...filters, where('status', '==', 'draft')),
  ]);

  for (const task of tasks) {
    batch.update(doc(firestore, 'Task', task.id), { leadName: name });
  }
  for (const deck of decks) {
    batch.update(doc(firestore, 'Deck', deck.id), { clientName: name });
  }
  for (const draft of drafts) {
    const searchTokens = buildQuoteSearchTokens({ ...draft, ...clientFields });
    batch.update(doc(firestore, 'Quote', draft.id), { ...clientFields, searchTokens });
  }
}
