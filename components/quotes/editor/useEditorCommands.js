import { useNavigation } from '@react-navigation/native';
import { UserError } from '../../../domain/common/UserError.js';
import { buildTask } from '../../../domain/crm/tasks.js';
import { getRootQuoteId } from '../../../domain/quotes/quoteChains.js';
import { useSession } from '../../../hooks/useSession.js';
import { useExportQuotePdfMutation } from '../../../store/quoteApi.js';
import { useFileActions } from '../../media/useFileActions.js';
import { TaskSheet } from '../../tasks/TaskSheet.js';
import {
  ConfirmSheet,
  useCommands,
  useConfirmDeletion,
  useDiscardGuard,
  useOpenSheet,
  useShowToast,
} from '../../ui/index.js';
import { QuoteMessageButton } from '../QuoteMessageButton.js';
import { useCopyQuote } from '../useCopyQuote.js';
import { useDraftRecovery } from './useDraftRecovery.js';

const FOLLOW_UP_DAY_COUNT = 3;
const MARK_SENT_PROMPT = {
  title: 'Mark as sent?',
  message: 'A sent quote is locked. Later changes go into a revision.',
  confirmLabel: 'Mark sent',
  cancelLabel: 'Keep as draft',
};

/** The editor's buttons. All but deleteDraft save the draft first. An edit clears errorMessage. */
export function useEditorCommands({ editor, confirmPrices }) {
  const { draft, saveAllEdits, getLatestState } = editor;
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useShowToast();
  const { currentDate } = useSession();
  const disableDiscardGuard = useDiscardGuard(editor.hasUnsavedChanges);
  const { openSentQuote, recoverFromError } = useDraftRecovery({ editor, disableDiscardGuard });
  const { shareFile, saveFile } = useFileActions();
  const { duplicateQuote } = useCopyQuote();
  const [exportQuotePdf] = useExportQuotePdfMutation();

  /** Resolves with true if the draft can go to the client. The server checks products, packing and tax. */
  async function confirmReadyToShare() {
    if (draft.lines.length === 0) {
      throw new UserError(`Quote ${draft.id} has no lines`, 'Add a product first');
    }
    if (draft.validUntil < currentDate) {
      throw new UserError(`validUntil ${draft.validUntil} has passed`, 'Choose a new validity date first');
    }
    return confirmPrices();
  }

  /** Exports again if the user edits meanwhile, so the file matches the screen. */
  async function exportPdf() {
    const file = await exportQuotePdf(await saveAllEdits()).unwrap();
    return getLatestState().isSaved ? file : exportPdf();
  }

  async function offerMarkSent() {
    const { savedQuote, isSaved } = getLatestState();
    // Sending would lock out a newer edit, or the input of a sheet that the user has opened meanwhile.
    if (!isSaved || !navigation.isFocused()) return;
    if (!(await openSheet(ConfirmSheet, MARK_SENT_PROMPT))) return;
    const sentQuote = await editor.sendQuote(savedQuote);
    const task = buildTask(
      { id: sentQuote.leadId, name: sentQuote.clientName },
      {
        title: `Follow up on ${sentQuote.number}`,
        dayCount: FOLLOW_UP_DAY_COUNT,
        quoteId: getRootQuoteId(sentQuote),
      },
    );
    await openSheet(TaskSheet, {
      task,
      newTaskHeading: 'Sent. Add a follow-up?',
      children: <QuoteMessageButton quote={sentQuote} />,
    });
    await openSentQuote(sentQuote);
  }

  async function saveQuote() {
    await editor.saveDraft();
    showToast({ message: 'Quote saved' });
  }

  async function sharePdf() {
    if (!(await confirmReadyToShare())) return;
    await shareFile(await exportPdf());
    await offerMarkSent();
  }

  async function savePdf() {
    if (await confirmReadyToShare()) await saveFile(await exportPdf());
  }

  async function markSent() {
    if (!(await confirmReadyToShare())) return;
    await saveAllEdits();
    await offerMarkSent();
  }

  async function acceptQuote() {
    if (!(await confirmReadyToShare())) return;
    const sentQuote = await editor.sendQuote(await saveAllEdits());
    await openSentQuote(sentQuote, { isAccepted: true });
  }

  async function deleteDraft() {
    if (!(await confirmDeletion('draft'))) return;
    await editor.deleteDraft();
    showToast({ message: 'Draft deleted' });
    disableDiscardGuard();
    navigation.goBack();
  }

  return useCommands(
    {
      saveQuote: () => saveQuote().catch(recoverFromError),
      sharePdf: () => sharePdf().catch(recoverFromError),
      savePdf: () => savePdf().catch(recoverFromError),
      markSent: () => markSent().catch(recoverFromError),
      acceptQuote: () => acceptQuote().catch(recoverFromError),
      duplicateQuote: () => saveAllEdits().then(duplicateQuote, recoverFromError),
      deleteDraft: () => deleteDraft().catch(recoverFromError),
    },
    { resetKey: draft },
  );
}
