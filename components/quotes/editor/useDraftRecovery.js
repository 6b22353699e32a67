import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { formatCurrency } from '../../../domain/common/formatting.js';
import { rebaseDraft } from '../../../domain/quotes/draftConflicts.js';
import { getRootQuoteId } from '../../../domain/quotes/quoteChains.js';
import { buildRecoveredFields } from '../../../domain/quotes/quoteCopies.js';
import { useSession } from '../../../hooks/useSession.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { useGetQuoteSummaryQuery, useRereadQuoteMutation } from '../../../store/quoteApi.js';
import { ConfirmSheet, useOpenSheet } from '../../ui/index.js';
import { DraftConflictSheet } from './DraftConflictSheet.js';

const STALE_DRAFT_CODES = ['conflict', 'stale-version', 'not-found'];
const DELETED_PROMPT = {
  title: 'This draft has been deleted',
  message: 'You can keep what is on this screen as a new draft.',
  confirmLabel: 'Keep as new draft',
  cancelLabel: 'Not now',
};

/** Handles a stored quote that is no longer the draft in the editor: it was changed, sent or deleted. */
export function useDraftRecovery({ editor, disableDiscardGuard }) {
  const { id: quoteId, ownerId } = editor.draft;
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { locale } = useSession().company;
  const [rereadQuote] = useRereadQuoteMutation();

  const replaceScreen = useStableCallback((routeName, params) => {
    disableDiscardGuard();
    navigation.replace(routeName, params);
  });

  // The store repeats this query on reconnection, which reveals a send whose response was lost.
  const summaryQuery = useGetQuoteSummaryQuery(quoteId, { skip: editor.saveStatus !== 'action-unconfirmed' });
  const isSent = Boolean(summaryQuery.currentData?.sentAt);
  const shouldOpenSentQuote = isSent && !editor.hasUnsavedChanges;
  useEffect(() => {
    if (shouldOpenSentQuote) replaceScreen('Quote', { quoteId });
  }, [shouldOpenSentQuote, replaceScreen, quoteId]);

  function continueAsNewDraft(rootQuoteId) {
    const { draft } = editor.getLatestState();
    replaceScreen('NewQuote', { initialFields: buildRecoveredFields(draft, rootQuoteId) });
  }

  /** Edits that sentQuote lacks can continue as a revision. */
  async function openSentQuote(sentQuote, { isAccepted = false } = {}) {
    if (!editor.getLatestState().isEdited) {
      replaceScreen('Quote', { quoteId, sentQuote, isAccepted });
      return;
    }
    const shouldRevise = await openSheet(ConfirmSheet, {
      title: 'This quote has been sent',
      message: `It was sent at ${formatCurrency(sentQuote.amountPayable, sentQuote.currency, locale)}, without your latest changes. You can keep them in a revision.`,
      confirmLabel: 'Keep as revision',
      cancelLabel: 'Discard changes',
    });
    if (shouldRevise) continueAsNewDraft(getRootQuoteId(sentQuote));
    // A dismissed sheet resolves with undefined, and the input stays.
    if (shouldRevise === false) replaceScreen('Quote', { quoteId, sentQuote });
  }

  async function resolveConflict(storedQuote, error) {
    const { draft, savedQuote, isEdited } = editor.getLatestState();
    // savedQuote is null when another device has edited a draft whose creation was never confirmed here.
    const versions = { savedQuote: savedQuote ?? { rooms: [], lines: [], extras: [] }, storedQuote };
    const choice = await openSheet(DraftConflictSheet, { ...versions, isEdited });
    if (choice === 'reload') editor.loadStoredQuote(storedQuote, storedQuote);
    else if (choice === 'rebase') editor.loadStoredQuote(storedQuote, rebaseDraft(draft, versions));
    else throw error;
  }

  /** Offers the ways to continue after a command's error, or rethrows it. */
  async function recoverFromError(error) {
    if (!STALE_DRAFT_CODES.includes(error.code)) throw error;
    const storedQuote = await rereadQuote({ quoteId, ownerId }).unwrap();
    // A sheet that was opened meanwhile edits the old draft, and would overwrite a reloaded one.
    if (!navigation.isFocused()) throw error;
    if (storedQuote?.status === 'draft') await resolveConflict(storedQuote, error);
    else if (storedQuote) await openSentQuote(storedQuote);
    else if (await openSheet(ConfirmSheet, DELETED_PROMPT)) continueAsNewDraft(editor.draft.rootQuoteId);
    else throw error;
  }

  return { openSentQuote, recoverFromError };
}
