import { UserError } from '../../domain/common/UserError.js';
import { useExportDeckMutation } from '../../store/deckApi.js';
import { useFileActions } from '../media/useFileActions.js';
import { MenuSheet, useCommands, useOpenSheet } from '../ui/index.js';

const RELOADED_MESSAGE = 'This deck was changed on another device. Check it, then export again.';

/** Returns the result of useCommands, and isExporting. editor is the result of useDeckEditor. */
export function useDeckCommands(editor) {
  const openSheet = useOpenSheet();
  const { shareFile, saveFile } = useFileActions();
  const [requestExport, { isLoading: isExporting }] = useExportDeckMutation();

  /** Repeats the export if the user edits the deck meanwhile, so the file always matches the screen. */
  async function exportLatestVersion(format) {
    const deck = await editor.saveDeck();
    const { data: file, error } = await requestExport({ deck, format });
    await editor.waitForSheetEdits();
    if ((await editor.saveDeck()).version !== deck.version) return exportLatestVersion(format);
    if (!error) return file;
    if (error.code !== 'stale-version') throw error;
    await editor.reloadDeck();
    throw new UserError(error.message, RELOADED_MESSAGE);
  }

  async function exportDeck(format) {
    const file = await exportLatestVersion(format);
    const actions = [
      { label: 'Share', icon: 'share-2', onPress: () => shareFile(file) },
      { label: 'Save to files', icon: 'download', onPress: () => saveFile(file) },
    ];
    await openSheet(MenuSheet, { title: 'Your deck is ready', subtitle: file.fileName, actions });
  }

  const commandState = useCommands(
    {
      exportPdf: () => exportDeck('pdf'),
      exportPptx: () => exportDeck('pptx'),
    },
    { resetKey: editor.hasUnsavedChanges },
  );
  return { ...commandState, isExporting };
}
