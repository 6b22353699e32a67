import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';
import { useOpenSheet } from './sheetRequests.js';

function DiscardSheet({ ref, onClose }) {
  useImperativeHandle(ref, () => ({ closeSheet: onClose }));

  return (
    <ConfirmSheet
      title="Discard changes?"
      message="Anything that isn’t saved will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={onClose}
    />
  );
}

/** Returns confirmDiscard(). It also resolves with true if a pending save clears hasUnsavedInput or closes the caller. */
export function useConfirmDiscard(hasUnsavedInput) {
  const openSheet = useOpenSheet();
  const sheetRef = useRef(null);
  const acceptConfirmation = useEffectEvent(() => sheetRef.current?.closeSheet(true));
  useEffect(() => (hasUnsavedInput ? () => acceptConfirmation() : undefined), [hasUnsavedInput]);

  return () => openSheet(DiscardSheet, { ref: sheetRef });
}

/**
 * Shows the discard confirmation before a back button or a swipe removes a screen that has unsaved input.
 * Returns a function that disables the guard, to call before leaving after a save or a deletion.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(hasUnsavedInput);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
