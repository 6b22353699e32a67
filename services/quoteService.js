import { formatCurrencyChange } from '../domain/quotes/quoteDrafts.js';
import { countQuotesByStatus, findQuoteWithLines, listQuotePage } from './quoteQueries.js';
import {
  addLineWrites,
  addStatusWrites,
  buildDraftData,
  buildDraftValues,
  buildStatusData,
} from './quoteWrites.js';
import { getRecord } from './records.js';
import { ConflictError, ServiceError } from './ServiceError.js';

function buildConflictError(storedQuote) {
  return new ConflictError({ storedRecord: storedQuote, fieldNames: [], changes: {} });
}

export function createQuoteService({
  firestore,
  callBackend,
  callFunction,
  saveRecord,
  saveDocument,
  deleteDocument,
}) {
  const findQuote = (quoteKey) => callBackend(() => findQuoteWithLines(firestore, quoteKey));
  const getQuoteSummary = (quoteId) => callBackend(() => getRecord(firestore, 'Quote', quoteId));

  async function getQuote(quoteKey) {
    const quote = await findQuote(quoteKey);
    if (!quote) throw new ServiceError('not-found', `Quote ${quoteKey.quoteId} does not exist`);
    return quote;
  }

  async function findStoredDraft({ id, ownerId }) {
    const quote = await findQuote({ quoteId: id, ownerId });
    if (quote && quote.status !== 'draft') throw buildConflictError(quote);
    return quote;
  }

  /** The app validates a draft first, so a denial means that an admin has changed what rules compare it with. */
  async function buildDenialError(draft, error) {
    const priceList = await callBackend(() => getRecord(firestore, 'PriceList', draft.priceListId)).catch(
      (readError) => {
        // A list that is no longer assigned cannot be read.
        if (readError instanceof ServiceError) return null;
        throw readError;
      },
    );
    const userMessage =
      priceList && priceList.currency !== draft.currency
        ? formatCurrencyChange(priceList, draft.currency)
        : 'Your prices or limits have changed. Check them and try again.';
    return new ServiceError(
      error.code,
      `Rules denied the write of Quote ${draft.id}: ${error.message}`,
      userMessage,
    );
  }

  /** Writes draft and its changed lines in one batch, over savedQuote (null if new). Returns the saved quote. */
  async function saveDraft({ draft, savedQuote }) {
    const values = buildDraftValues(draft);
    const { lines } = values;
    const quote = await saveDocument({
      collectionName: 'Quote',
      id: draft.id,
      record: savedQuote,
      values,
      buildData: buildDraftData,
      addWrites: (batch, changes, baseQuote) =>
        addLineWrites(firestore, batch, { lines, baseLines: baseQuote?.lines ?? [] }),
      findStoredRecord: () => findStoredDraft(draft),
    }).catch(async (error) => {
      throw error.code === 'permission-denied' ? await buildDenialError(draft, error) : error;
    });
    return { ...quote, lines };
  }

  /** Replaces saveDraft for a draft with no edits: checks that savedQuote is the stored version. */
  async function verifyDraft(savedQuote) {
    const storedQuote = await getQuoteSummary(savedQuote.id);
    if (storedQuote.version !== savedQuote.version) throw buildConflictError(storedQuote);
    return { ...savedQuote, number: storedQuote.number };
  }

  function sendQuote(quote) {
    const request = { quoteId: quote.id, expectedVersion: quote.version };
    return saveRecord({
      collectionName: 'Quote',
      id: quote.id,
      record: quote,
      values: { status: 'sent' },
      guardedFields: ['saveId'],
      isRepeatable: false,
      writeChanges: async () => (await callFunction('sendQuote', request)).quote,
    });
  }

  /** An approval is not repeated past a newer version or an order that the user has not seen. */
  function changeStatus({ quote, ...values }) {
    return saveDocument({
      collectionName: 'Quote',
      id: quote.id,
      record: quote,
      values,
      guardedFields: values.status === 'approved' ? ['supersededBy', 'confirmedOrderId'] : [],
      buildData: buildStatusData,
      addWrites: (batch, changes, baseQuote) => addStatusWrites(firestore, batch, { changes, baseQuote }),
    });
  }

  function deleteDraft(savedQuote) {
    return deleteDocument({
      collectionName: 'Quote',
      record: savedQuote,
      addWrites: (batch) => addLineWrites(firestore, batch, { lines: [], baseLines: savedQuote.lines }),
    });
  }

  return {
    findQuote,
    getQuote,
    getQuoteSummary,
    saveDraft,
    verifyDraft,
    sendQuote,
    changeStatus,
    deleteDraft,
    assignNumber: async (quoteId) => (await callFunction('assignQuoteNumber', { quoteId })).number,
    getClient: (leadId) => callBackend(() => getRecord(firestore, 'Lead', leadId)),
    countQuotes: (options) => callBackend(() => countQuotesByStatus(firestore, options)),
    listQuotes: (options) => callBackend(() => listQuotePage(firestore, options)),
    exportPdf: ({ id, version }) =>
      callFunction('exportQuotePdf', { quoteId: id, expectedVersion: version }, { isLongRunning: true }),
  };
}
