import { IconButton } from '../controls/IconButton.js';
import { useToastAction } from '../feedback/useAsyncAction.js';
import { ConfirmSheet } from './ConfirmSheet.js';
import { useOpenSheet } from './sheetRequests.js';

/** Returns confirmDeletion(noun, message), which resolves with true if the user confirms. */
export function useConfirmDeletion() {
  const openSheet = useOpenSheet();
  return (noun, message = 'This can’t be undone.') =>
    openSheet(ConfirmSheet, { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete' });
}

/** Shows a confirmation, then awaits onDelete(). A failure shows as a toast. */
export function DeleteButton({ noun, message, onDelete }) {
  const confirmDeletion = useConfirmDeletion();
  const deletion = useToastAction(async () => {
    if (await confirmDeletion(noun, message)) await onDelete();
  });
  return (
    <IconButton
      icon="trash-2"
      label={`Delete ${noun}`}
      isDisabled={deletion.isPending}
      onPress={deletion.run}
    />
  );
}
