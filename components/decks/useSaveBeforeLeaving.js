import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '../ui/index.js';

/**
 * Delays leaving until editor's pending save ends, and shows the discard confirmation if a save has failed.
 * Returns a function that disables this, to call before leaving after a deletion.
 */
export function useSaveBeforeLeaving({ hasUnsavedChanges, saveErrorMessage, trySaveDeck }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(hasUnsavedChanges);
  // 'idle', 'waiting' or 'disabled'
  const guardStatusRef = useRef('idle');

  async function confirmLeaving() {
    guardStatusRef.current = 'waiting';
    const isSaved = !saveErrorMessage && (await trySaveDeck());
    const canLeave = isSaved || (await confirmDiscard());
    guardStatusRef.current = 'idle';
    return canLeave;
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (guardStatusRef.current === 'waiting') return;
    if (guardStatusRef.current === 'disabled' || (await confirmLeaving())) navigation.dispatch(data.action);
  });

  return () => {
    guardStatusRef.current = 'disabled';
  };
}
