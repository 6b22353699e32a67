import { generateId } from '../domain/ids.js';
import { countQuotesByStatus, findQuoteWithLines, readQuotePage } from './quoteQueries.js';
import { commitDeletion, commitDraft, commitStatus } from './quoteWrites.js';
import { getRecord } from './records.js';
import { assertNotAborted, ServiceError } from './ServiceError.js';

export function createQuoteService({ firestore, callBackend, callFunction }) {
  // Saves that failed on this phone but may have committed, because the response can be what was lost.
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
      if (error.code === 'offline') throw error;

      const storedQuote = await findQuote({ quoteId: draft.id, ownerId: draft.ownerId });
      if (storedQuote?.saveId === saveId) return storedQuote;
      if (storedQuote?.saveId === savedQuote?.saveId && storedQuote?.status === savedQuote?.status)
        throw error;
      if (storedQuote?.status === 'draft' && unconfirmedSaveIds.has(storedQuote.saveId)) {
        return writeDraft(draft, storedQuote);
      }
      const message = `Quote ${draft.id} changed since version ${savedQuote?.version} was read`;
      throw new ServiceError('conflict', message, 'This quote was changed on another device.');
    }
  }

  async function saveDraft({ draft, savedQuote }) {
    const quote = await writeDraft(draft, savedQuote);
    if (quote.number !== null) return quote;
    // The draft is saved even if numbering fails; the next save or export numbers it.
    const { number } = await callFunction('assignQuoteNumber', { quoteId: quote.id }).catch(() => quote);
    return { ...quote, number };
  }

  const getQuoteSummary = (quoteId) => callBackend(() => getRecord(firestore, 'Quote', quoteId));

  async function changeStatus({ quote, ...statusFields }) {
    if (quote.number === null) await callFunction('assignQuoteNumber', { quoteId: quote.id });
    try {
      await callBackend(() => commitStatus(firestore, quote.id, statusFields));
    } catch (error) {
      // Rules deny the retry of a change whose response was lost.
      const isCommitted =
        error.code !== 'offline' && (await getQuoteSummary(quote.id)).status === statusFields.status;
      if (!isCommitted) throw error;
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
    saveDraft,
    listQuotes: (options) => callBackend(() => readQuotePage(firestore, options)),
    exportPdf: (quoteId) => callFunction('exportQuotePdf', { quoteId }, { isLongRunning: true }),
  };
}
