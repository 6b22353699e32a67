import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SheetContext } from './Sheet.js';
import { getSheetRequest, resolveSheetRequest } from './sheetRequests.js';
import { useConfirmDiscard, useDiscardGuard } from './useDiscardGuard.js';

/** The stack screen that hosts the component passed to openSheet. */
export function SheetScreen({ navigation, route }) {
  const { sheetId } = route.params;
  const [{ Component, props }] = useState(() => getSheetRequest(sheetId));
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const disableDiscardGuard = useDiscardGuard(hasUnsavedInput);
  const confirmDiscard = useConfirmDiscard(hasUnsavedInput);

  // Android's back button and sign-out remove the screen without calling closeSheet.
  useEffect(() => () => resolveSheetRequest(sheetId, undefined), [sheetId]);

  function closeSheet(result) {
    disableDiscardGuard();
    // With source and target, a late call cannot pop another screen.
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState().key });
    resolveSheetRequest(sheetId, result);
  }

  async function dismissSheet() {
    if (!hasUnsavedInput || (await confirmDiscard())) closeSheet(undefined);
  }

  return (
    <SheetContext value={{ dismissSheet, setHasUnsavedInput }}>
      <Component {...props} onClose={closeSheet} />
    </SheetContext>
  );
}
