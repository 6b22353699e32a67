import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';
import { useOpenSheet } from './sheetRequests.js';

export function useConfirmDiscard() {
  const openSheet = useOpenSheet();

  return () =>
    openSheet(ConfirmSheet, {
      title: 'Discard changes?',
      message: 'Anything that isn’t saved will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
}

/**
 * Shows the discard confirmation before a back button or a swipe removes a screen that has unsaved input.
 * Returns a function that disables the guard, to call before leaving after a save or a deletion.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
