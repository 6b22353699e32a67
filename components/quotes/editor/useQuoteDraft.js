import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useSession } from '../../../hooks/useSession.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import {
  useAssignQuoteNumberMutation,
  useDeleteDraftMutation,
  useSaveDraftMutation,
  useSendQuoteMutation,
  useVerifyDraftMutation,
} from '../../../store/quoteApi.js';
import { buildContent, useDraftForm } from './useDraftForm.js';

/**
 * The editor's input, from useDraftForm, with the writes of its quote. saveStatus is one of:
 * - 'new': no write has started.
 * - 'saved': savedQuote is the result of the last write.
 * - 'save-unconfirmed': a save is running or has failed, and may have committed.
 * - 'action-unconfirmed': a send or a deletion got no answer, and may have committed or may still arrive.
 */
export function useQuoteDraft({ initialDraft, isNew }) {
  const { locale } = useSession().company;
  const draftForm = useDraftForm(initialDraft);
  const [requestSave] = useSaveDraftMutation();
  const [requestVerification] = useVerifyDraftMutation();
  const [requestSend, { isLoading: isSending }] = useSendQuoteMutation();
  const [requestDeletion] = useDeleteDraftMutation();
  // The store requests the number after the first save.
  const [, { data: assignedNumber = null }] = useAssignQuoteNumberMutation({
    fixedCacheKey: initialDraft.id,
  });
  const addNumber = (quote) => quote && { ...quote, number: quote.number ?? assignedNumber };
  const [lastSave, setLastSave] = useState(() =>
    isNew
      ? {
          status: 'new',
          quote: null,
          content: buildContent({ ...initialDraft, rooms: [], lines: [], extras: [] }, locale),
        }
      : { status: 'saved', quote: initialDraft, content: buildContent(initialDraft, locale) },
  );
  // A command spans several renders, during which the user can edit. It reads the latest state through these.
  const lastSaveRef = useRef(lastSave);
  const getDraftForm = useStableCallback(() => draftForm);
  const getSavedQuote = useStableCallback(() => addNumber(lastSaveRef.current.quote));

  function updateLastSave(changes) {
    lastSaveRef.current = { ...lastSaveRef.current, ...changes };
    setLastSave(lastSaveRef.current);
  }

  function getLatestState() {
    const { draft, content } = getDraftForm();
    const { status, content: savedContent } = lastSaveRef.current;
    const isEdited = !isEqual(content, savedContent);
    return { draft, savedQuote: getSavedQuote(), isEdited, isSaved: status === 'saved' && !isEdited };
  }

  async function saveDraft() {
    const { savedQuote, isSaved } = getLatestState();
    if (isSaved) {
      updateLastSave({ quote: await requestVerification(savedQuote).unwrap() });
      return;
    }
    const { content, validateDraft } = getDraftForm();
    const draft = await validateDraft();
    updateLastSave({ status: 'save-unconfirmed' });
    const quote = await requestSave({ draft, savedQuote }).unwrap();
    updateLastSave({ status: 'saved', quote, content });
  }

  /** Resolves with a saved quote that equals what the editor shows, including edits made during a save. */
  async function saveAllEdits() {
    while (!getLatestState().isSaved) await saveDraft();
    return getLatestState().savedQuote;
  }

  function recordActionFailure(error) {
    if (['offline', 'unconfirmed'].includes(error.code)) updateLastSave({ status: 'action-unconfirmed' });
    throw error;
  }

  async function sendQuote(quote) {
    const sentQuote = await requestSend(quote).unwrap().catch(recordActionFailure);
    return { ...sentQuote, lines: quote.lines };
  }

  /** Continues from storedQuote, showing draft. */
  function loadStoredQuote(storedQuote, draft) {
    updateLastSave({ status: 'saved', quote: storedQuote, content: buildContent(storedQuote, locale) });
    draftForm.replaceDraft(draft);
  }

  const isEdited = !isEqual(draftForm.content, lastSave.content);

  return {
    ...draftForm,
    savedQuote: addNumber(lastSave.quote),
    saveStatus: lastSave.status,
    hasUnsavedChanges: isEdited || lastSave.status === 'save-unconfirmed',
    isSending,
    getLatestState,
    saveDraft,
    saveAllEdits,
    loadStoredQuote,
    sendQuote,
    deleteDraft: () => requestDeletion(getLatestState().savedQuote).unwrap().catch(recordActionFailure),
  };
}
