/**
 * Classifies a failed draft write from the quote as reread afterwards. A write can commit and lose its response.
 * savedQuote is the version that the write was based on, or null for a new quote. storedQuote is null if the
 * document does not exist. unconfirmedSaveIds are the saveIds of this device's failed writes.
 */
export function classifySaveFailure({ errorCode, saveId, savedQuote, storedQuote, unconfirmedSaveIds }) {
  if (storedQuote?.saveId === saveId) return 'committed';

  const isUnchanged =
    storedQuote?.saveId === savedQuote?.saveId && storedQuote?.status === savedQuote?.status;
  if (isUnchanged) return errorCode === 'permission-denied' ? 'denied' : 'not-committed';

  const isOwnSave = storedQuote?.status === 'draft' && unconfirmedSaveIds.has(storedQuote.saveId);
  return isOwnSave ? 'earlier-save-committed' : 'conflict';
}
