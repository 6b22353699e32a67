import { useFileActions } from '../media/useFileActions.js';
import { useExportDeckMutation } from '../../store/deckApi.js';
import {
  ActionBar,
  Button,
  MenuSheet,
  SecondaryText,
  useCommands,
  useOpenSheet,
  useShowToast,
} from '../ui/index.js';

export function DeckActionBar({ editor: { deck, hasUnsavedChanges, saveDeck } }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { shareFile, saveFile } = useFileActions();
  const [requestExport, { isLoading: isExporting }] = useExportDeckMutation();
  const isEmpty = deck.items.length === 0;

  async function exportDeck(format) {
    await saveDeck();
    const file = await requestExport({ deckId: deck.id, format }).unwrap();
    const actions = [
      { label: 'Share', icon: 'share-2', onPress: () => shareFile(file) },
      { label: 'Save to files', icon: 'download', onPress: () => saveFile(file) },
    ];
    await openSheet(MenuSheet, { title: 'Your deck is ready', subtitle: file.fileName, actions });
  }

  const { commands, pendingName, errorMessage } = useCommands({
    saveDeck: () => saveDeck().then(() => showToast({ message: 'Deck saved' })),
    exportPdf: () => exportDeck('pdf'),
    exportPptx: () => exportDeck('pptx'),
  });

  return (
    <ActionBar
      errorMessage={errorMessage}
      header={
        isExporting && (
          <SecondaryText aria-live="polite" align="center">
            Building the slides…
          </SecondaryText>
        )
      }
    >
      {hasUnsavedChanges && (
        <Button
          label="Save"
          variant="neutral"
          fill
          isLoading={pendingName === 'saveDeck'}
          onPress={commands.saveDeck}
        />
      )}
      <Button
        label="PDF"
        icon="file-text"
        variant="tinted"
        fill
        isDisabled={isEmpty}
        isLoading={pendingName === 'exportPdf'}
        onPress={commands.exportPdf}
      />
      <Button
        label="PowerPoint"
        icon="monitor"
        fill
        isDisabled={isEmpty}
        isLoading={pendingName === 'exportPptx'}
        onPress={commands.exportPptx}
      />
    </ActionBar>
  );
}
