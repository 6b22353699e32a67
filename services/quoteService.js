import { generateId } from '../domain/common/ids.js';
import { classifySaveFailure } from '../domain/quotes/classifySaveFailure.js';
import { countQuotesByStatus, findQuoteWithLines, listQuotePage } from './quoteQueries.js';
import { commitDeletion, commitDraft, commitStatus } from './quoteWrites.js';
import { findRecord, getRecord } from './records.js';
import { assertNotAborted, ServiceError } from './ServiceError.js';

function buildConflictError(quoteId, version) {
  const message = `Quote ${quoteId} changed since version ${version} was read`;
  return new ServiceError('conflict', message, 'This quote was changed on another device.');
}

/** The app validates a draft first, so a denial means that an admin has changed what rules compare it with. */
function buildDenialError(quoteId, error) {
  const message = `Rules denied the write of Quote ${quoteId}: ${error.message}`;
  return new ServiceError(
    error.code,
    message,
    'Your prices or limits have changed. Check them and try again.',
  );
}

/** Returns false when the backend is unreachable or error is an unexpected exception. */
function canRereadAfter(error) {
  return error instanceof ServiceError && error.code !== 'offline';
}

export function createQuoteService({ firestore, callBackend, callFunction }) {
  // The saveIds of this device's failed writes, any of which may have committed.
  const unconfirmedSaveIds = new Set();

  const findQuote = (quoteKey) => callBackend(() => findQuoteWithLines(firestore, quoteKey));

  async function getQuote(quoteKey) {
    const quote = await findQuote(quoteKey);
    if (!quote) throw new ServiceError('not-found', `Quote ${quoteKey.quoteId} does not exist`);
    return quote;
  }

  async function writeDraft(draft, savedQuote) {
    const saveId = generateId();
    try {
      return await callBackend(() => commitDraft(firestore, { draft, savedQuote, saveId }));
    } catch (error) {
      unconfirmedSaveIds.add(saveId);
      if (!canRereadAfter(error)) throw error;

      const storedQuote = await findQuote({ quoteId: draft.id, ownerId: draft.ownerId });
      switch (
        classifySaveFailure({ errorCode: error.code, saveId, savedQuote, storedQuote, unconfirmedSaveIds })
      ) {
        case 'committed':
          return storedQuote;
        case 'earlier-save-committed':
          return writeDraft(draft, storedQuote);
        case 'not-committed':
          throw error;
        case 'denied':
          throw buildDenialError(draft.id, error);
        case 'conflict':
          throw buildConflictError(draft.id, savedQuote?.version ?? 0);
      }
    }
  }

  /** The draft is saved even if numbering fails; the next save or export numbers it. */
  async function assignNumber(quote) {
    if (quote.number !== null) return quote;
    try {
      const { number } = await callFunction('assignQuoteNumber', { quoteId: quote.id });
      return { ...quote, number };
    } catch (error) {
      if (error instanceof ServiceError) return quote;
      throw error;
    }
  }

  async function assertUnchanged(quote) {
    const storedQuote = await callBackend(() => findRecord(firestore, 'Quote', quote.id));
    if (storedQuote?.saveId !== quote.saveId) throw buildConflictError(quote.id, quote.version);
  }

  /** Replaces saveDraft for a draft with no edits: checks that savedQuote is the stored version. */
  async function verifyDraft(savedQuote) {
    await assertUnchanged(savedQuote);
    return assignNumber(savedQuote);
  }

  const getQuoteSummary = (quoteId) => callBackend(() => getRecord(firestore, 'Quote', quoteId));

  async function changeStatus({ quote, ...statusFields }) {
    if (quote.status === 'draft') await assertUnchanged(quote);
    if (quote.number === null) await callFunction('assignQuoteNumber', { quoteId: quote.id });
    try {
      await callBackend(() => commitStatus(firestore, quote.id, statusFields));
    } catch (error) {
      if (!canRereadAfter(error)) throw error;
      // Rules deny the retry of a change whose response was lost.
      const { status } = await getQuoteSummary(quote.id);
      if (status === statusFields.status) return;
      throw status === quote.status ? error : buildConflictError(quote.id, quote.version);
    }
  }

  async function deleteDraft(quoteKey, signal) {
    const quote = await findQuoteWithLines(firestore, quoteKey);
    assertNotAborted(signal);
    if (quote) await commitDeletion(firestore, quote);
  }

  return {
    getQuote,
    getQuoteSummary,
    changeStatus,
    deleteDraft: (quoteKey) => callBackend(({ signal }) => deleteDraft(quoteKey, signal)),
    countQuotes: (options) => callBackend(() => countQuotesByStatus(firestore, options)),
    saveDraft: async ({ draft, savedQuote }) => assignNumber(await writeDraft(draft, savedQuote)),
    verifyDraft,
    listQuotes: (options) => callBackend(() => listQuotePage(firestore, options)),
    exportPdf: (quoteId) => callFunction('exportQuotePdf', { quoteId }, { isLongRunning: true }),
  };
}
