import { pickChanges } from '../domain/common/changes.js';
import { buildOpenQuoteEntry } from '../domain/crm/openQuotes.js';
import { getRootQuoteId } from '../domain/quotes/quoteChains.js';
import { convertToMinorUnits } from '../functions/pipeline/pipelineFields.js';
import { convertToRecord, listPages } from '../functions/records.js';
import { updateDocuments } from './documentUpdates.js';

const QUOTE_FIELDS = [
  'leadId',
  'rootQuoteId',
  'status',
  'supersededBy',
  'confirmedOrderId',
  'amountPayable',
  'currency',
  'validUntil',
];

async function getOpenQuotesByLeadId(firestore) {
  const openQuotesByLeadId = new Map();
  for await (const snapshots of listPages(firestore.collection('Quote').select(...QUOTE_FIELDS))) {
    for (const quote of snapshots.map(convertToRecord)) {
      const entry = buildOpenQuoteEntry(quote);
      if (!entry) continue;
      openQuotesByLeadId.set(quote.leadId, {
        ...openQuotesByLeadId.get(quote.leadId),
        [getRootQuoteId(quote)]: entry,
      });
    }
  }
  return openQuotesByLeadId;
}

/** Sets totalMinorUnits on every sent quote and openQuotes on every lead. The quotes must have their link fields. */
export async function addPipelineFields({ firestore }) {
  await updateDocuments(
    firestore.collection('Quote').select('status', 'total', 'totalMinorUnits'),
    (quote) =>
      quote.status === 'draft'
        ? {}
        : pickChanges(quote, { totalMinorUnits: convertToMinorUnits(quote.total) }),
  );
  const openQuotesByLeadId = await getOpenQuotesByLeadId(firestore);
  await updateDocuments(firestore.collection('Lead').select('openQuotes'), (lead, leadId) =>
    pickChanges(lead, { openQuotes: openQuotesByLeadId.get(leadId) ?? {} }),
  );
}
