import { UserError } from '../../domain/common/UserError.js';
import { useExportDeckMutation } from '../../store/deckApi.js';
import { useFileActions } from '../media/useFileActions.js';
import { MenuSheet, useCommands, useOpenSheet, useShowToast } from '../ui/index.js';

const DELETED_MESSAGE = 'This deck was deleted on another device. To keep it, choose Duplicate in the menu.';
const RELOADED_MESSAGE = 'This deck was changed on another device. Check it, then export again.';

/** Returns the result of useCommands, and isExporting. editor is the result of useDeckEditor. */
export function useDeckCommands(editor) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { shareFile, saveFile } = useFileActions();
  const [requestExport, { isLoading: isExporting }] = useExportDeckMutation();

  async function saveDeck() {
    try {
      return await editor.saveDeck();
    } catch (error) {
      throw error.code === 'not-found' ? new UserError(error.message, DELETED_MESSAGE) : error;
    }
  }

  async function exportVersion(deck, format) {
    try {
      return await requestExport({ deck, format }).unwrap();
    } catch (error) {
      if (error.code !== 'stale-version') throw error;
      await editor.reloadDeck();
      throw new UserError(error.message, RELOADED_MESSAGE);
    }
  }

  /** Repeats the export if the user edits the deck meanwhile, so the file always matches the screen. */
  async function exportLatestVersion(format) {
    const file = await exportVersion(await saveDeck(), format);
    await editor.waitForSheetEdits();
    return editor.needsSave() ? exportLatestVersion(format) : file;
  }

  async function exportDeck(format) {
    const file = await exportLatestVersion(format);
    const actions = [
      { label: 'Share', icon: 'share-2', onPress: () => shareFile(file) },
      { label: 'Save to files', icon: 'download', onPress: () => saveFile(file) },
    ];
    await openSheet(MenuSheet, { title: 'Your deck is ready', subtitle: file.fileName, actions });
  }

  const commandState = useCommands({
    saveDeck: () => saveDeck().then(() => showToast({ message: 'Deck saved' })),
    exportPdf: () => exportDeck('pdf'),
    exportPptx: () => exportDeck('pptx'),
  });
  return { ...commandState, isExporting };
}
