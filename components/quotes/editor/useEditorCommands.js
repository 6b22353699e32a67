import { UserError } from '../../../domain/UserError.js';
import { ConfirmSheet, useCommands, useOpenSheet, useShowToast } from '../../ui/index.js';
import { useQuotePdf } from '../useQuotePdf.js';

/** The editor's buttons. Each saves the draft first. */
export function useEditorCommands({ editor, onReload }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { sharePdf, savePdf } = useQuotePdf();

  async function offerReload() {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: 'Changed on another device',
      message:
        'Your changes were not saved. Reload to see the latest version, which replaces what is on this screen.',
      confirmLabel: 'Reload',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) onReload();
  }

  async function saveDraft() {
    try {
      return await editor.saveDraft();
    } catch (error) {
      if (error.code === 'conflict') offerReload();
      throw error;
    }
  }

  function saveDraftWithLines() {
    if (editor.draft.lines.length === 0) throw new UserError('draft.lines is empty', 'Add a product first');
    return saveDraft();
  }

  return useCommands({
    async saveQuote() {
      await saveDraft();
      showToast({ message: 'Quote saved' });
    },
    sharePdf: async () => sharePdf(await saveDraftWithLines()),
    savePdf: async () => savePdf(await saveDraftWithLines()),
  });
}
