import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { buildTask } from '../../../domain/crm/tasks.js';
import { UserError } from '../../../domain/common/UserError.js';
import { useSession } from '../../../hooks/useSession.js';
import { useChangeQuoteStatusMutation, useDeleteDraftMutation } from '../../../store/quoteApi.js';
import { TaskSheet } from '../../tasks/TaskSheet.js';
import {
  ConfirmSheet,
  useCommands,
  useConfirmDeletion,
  useDiscardGuard,
  useOpenSheet,
  useShowToast,
} from '../../ui/index.js';
import { useCopyQuote } from '../useCopyQuote.js';
import { useQuotePdf } from '../useQuotePdf.js';

const FOLLOW_UP_DAY_COUNT = 3;
const RELOAD_PROMPT = {
  title: 'Changed on another device',
  message:
    'Nothing was saved or sent. Reload to see the latest version, which replaces what is on this screen.',
  confirmLabel: 'Reload',
  cancelLabel: 'Not now',
};
const MARK_SENT_PROMPT = {
  title: 'Mark as sent?',
  message: 'A sent quote is locked. Later changes go into a revision.',
  confirmLabel: 'Mark sent',
  cancelLabel: 'Keep as draft',
};

/** The editor's buttons. All but deleteDraft save the draft first. An edit clears errorMessage. */
export function useEditorCommands(editor) {
  const { draft } = editor;
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useShowToast();
  const disableDiscardGuard = useDiscardGuard(editor.hasUnsavedChanges);
  const isPastValidity = draft.validUntil < useSession().currentDate;
  const { sharePdf, savePdf } = useQuotePdf();
  const { duplicateQuote } = useCopyQuote();
  const [changeStatus] = useChangeQuoteStatusMutation();
  const [deleteDraft] = useDeleteDraftMutation();

  function reloadQuote() {
    disableDiscardGuard();
    navigation.replace('Quote', { quoteId: draft.id });
  }

  async function offerReloadOnConflict(error) {
    if (error.code === 'conflict' && (await openSheet(ConfirmSheet, RELOAD_PROMPT))) reloadQuote();
    throw error;
  }

  const saveDraft = () => editor.saveDraft().catch(offerReloadOnConflict);

  function saveDraftWithLines() {
    if (draft.lines.length === 0) throw new UserError('draft.lines is empty', 'Add a product first');
    return saveDraft();
  }

  async function offerMarkSent(quote) {
    if (!(await openSheet(ConfirmSheet, MARK_SENT_PROMPT))) return;
    await changeStatus({ quote, status: 'sent' }).unwrap().catch(offerReloadOnConflict);
    const task = buildTask(
      { id: draft.leadId, name: draft.clientName },
      { title: `Follow up on ${quote.number ?? 'the quote'}`, dayCount: FOLLOW_UP_DAY_COUNT },
    );
    await openSheet(TaskSheet, { task, newTaskHeading: 'Sent. Add a follow-up?' });
    reloadQuote();
  }

  const { commands, pendingName, errorMessage, clearError } = useCommands({
    async saveQuote() {
      await saveDraft();
      showToast({ message: 'Quote saved' });
    },
    async sharePdf() {
      const quote = await saveDraftWithLines();
      await sharePdf(quote);
      if (!isPastValidity) await offerMarkSent(quote);
    },
    savePdf: async () => savePdf(await saveDraftWithLines()),
    async markSent() {
      if (isPastValidity) {
        throw new UserError(`validUntil ${draft.validUntil} has passed`, 'Choose a new validity date first');
      }
      await offerMarkSent(await saveDraftWithLines());
    },
    duplicateQuote: async () => duplicateQuote(await saveDraft()),
    async deleteDraft() {
      if (!(await confirmDeletion('draft'))) return;
      await deleteDraft({ quoteId: draft.id, ownerId: draft.ownerId }).unwrap();
      showToast({ message: 'Draft deleted' });
      disableDiscardGuard();
      navigation.goBack();
    },
  });
  useEffect(clearError, [clearError, draft]);

  return { commands, pendingName, errorMessage };
}
