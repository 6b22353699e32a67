import { useNavigation } from '@react-navigation/native';
import { hasChanges, pickFields } from '../../../domain/common/changes.js';
import { validateRoomLimits } from '../../../domain/quotes/roomEdits.js';
import { useSession } from '../../../hooks/useSession.js';
import { useShowToast } from '../../ui/index.js';

/**
 * Returns applyEdit(changes, message), which applies the draft's new rooms and lines unless they pass a limit.
 * With a message it offers Undo, which restores previousDraft.
 */
export function useApplyEdit({ getLatestState, updateDraft }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { locale } = useSession().company;

  function undoEdit(changes, previousDraft) {
    // Restoring would also discard a later edit, or change the lines under an open sheet.
    if (hasChanges(getLatestState().draft, changes) || !navigation.isFocused()) {
      showToast({ message: 'Only the latest change can be undone.', isError: true });
    } else {
      updateDraft(pickFields(previousDraft, Object.keys(changes)));
    }
  }

  return function applyEdit(changes, message, previousDraft = getLatestState().draft) {
    const validationError = validateRoomLimits(changes, locale);
    if (validationError) {
      showToast({ message: validationError, isError: true });
      return;
    }
    updateDraft(changes);
    if (message) {
      showToast({ message, action: { label: 'Undo', onPress: () => undoEdit(changes, previousDraft) } });
    }
  };
}
