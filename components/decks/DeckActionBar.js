import { ActionBar, Button, SecondaryText } from '../ui/index.js';
import { useDeckCommands } from './useDeckCommands.js';

export function DeckActionBar({ editor }) {
  const { deck, saveErrorMessage } = editor;
  const { commands, pendingName, errorMessage, isExporting } = useDeckCommands(editor);
  const isEmpty = deck.items.length === 0;

  return (
    <ActionBar
      errorMessage={saveErrorMessage ?? errorMessage}
      header={
        isExporting && (
          <SecondaryText aria-live="polite" align="center">
            Building the slides…
          </SecondaryText>
        )
      }
    >
      {saveErrorMessage && <Button label="Save" variant="neutral" fill onPress={editor.trySaveDeck} />}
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
