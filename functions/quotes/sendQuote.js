import { Timestamp } from 'firebase-admin/firestore';
import { buildQuoteSearchTokens } from '../../domain/common/searchTokens.js';
import { INITIAL_LINK_FIELDS } from '../../domain/quotes/quoteChains.js';
import { buildClientFields } from '../../domain/quotes/quoteDrafts.js';
import { allocateDocumentNumber, COUNTER_TRANSACTION_OPTIONS } from '../numbers/allocateDocumentNumber.js';
import { convertToMinorUnits, writeOpenQuote } from '../pipeline/pipelineFields.js';
import { getQuote, serializeRecord } from '../records.js';
import { requireOwner } from '../requests/requireOwner.js';
import { requireVersion } from '../requests/versions.js';
import {
  buildSupersededByLink,
  buildSupersedesLink,
  listSentVersions,
  updateSentVersions,
} from './quoteChains.js';
import { buildQuoteSnapshot, getQuoteSnapshot } from './quoteSnapshots.js';
import { verifyDraft } from './verifyDraft.js';

/** Returns the sent quote. Reads and writes in context.transaction. */
async function sendDraft(context, draft) {
  const { firestore, transaction } = context;
  const instant = new Date();
  const records = await verifyDraft(context, draft, instant);
  const earlierVersions = await listSentVersions(context, draft);
  const { timeZone } = records.company;
  const number = draft.number ?? (await allocateDocumentNumber(context, { prefix: 'Q', instant, timeZone }));

  const clientFields = buildClientFields(records.lead);
  const { confirmedOrderId, confirmedOrderNumber } = earlierVersions.at(-1) ?? INITIAL_LINK_FIELDS;
  const sentFields = {
    status: 'sent',
    version: draft.version + 1,
    sentAt: Timestamp.fromDate(instant),
    updatedAt: Timestamp.fromDate(instant),
    number,
    totalMinorUnits: convertToMinorUnits(draft.total),
    ...clientFields,
    searchTokens: buildQuoteSearchTokens({ ...clientFields, number, siteName: draft.siteName }),
    supersedes: buildSupersedesLink(earlierVersions),
    confirmedOrderId,
    confirmedOrderNumber,
  };
  const quote = { ...draft, ...sentFields };
  const snapshot = buildQuoteSnapshot({ ...records, quote, replacedNumber: quote.supersedes?.number });

  transaction.update(firestore.collection('Quote').doc(quote.id), sentFields);
  transaction.create(firestore.collection('QuoteSnapshot').doc(quote.id), snapshot);
  updateSentVersions(context, earlierVersions, {
    chainFields: { supersededBy: buildSupersededByLink(quote) },
  });
  writeOpenQuote(context, quote);
  return quote;
}

/** Freezes the draft that has expectedVersion, and returns { quote }. A repeated request has no further effect. */
export async function sendQuote({ firestore, caller }, { quoteId, expectedVersion }) {
  const sentQuote = await firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const quote = await getQuote(context, quoteId);
    requireOwner(caller, 'Quote', quote);
    if (quote.status === 'draft') {
      requireVersion('Quote', quote, expectedVersion);
      return sendDraft(context, quote);
    }
    // Sending incremented the version, so the draft that was sent had the one before quoteVersion.
    const { quoteVersion } = await getQuoteSnapshot(context, quoteId);
    requireVersion('Quote', { id: quoteId, version: quoteVersion - 1 }, expectedVersion);
    return quote;
  }, COUNTER_TRANSACTION_OPTIONS);
  return { quote: serializeRecord(sentQuote) };
}
