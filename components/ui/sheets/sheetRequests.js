// Route params must be serialisable, so a sheet's component, props and callback are held here by ID.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { Keyboard } from 'react-native';
import { ScreenOpenContext } from '../layout/ScreenOpenContext.js';

export const SHEET_ROUTE_NAME = 'Sheet';

const pendingRequests = new Map();
let lastSheetId = 0;

export function getSheetRequest(sheetId) {
  return pendingRequests.get(sheetId);
}

export function resolveSheetRequest(sheetId, result) {
  pendingRequests.get(sheetId)?.resolve(result);
  pendingRequests.delete(sheetId);
}

/**
 * Returns openSheet(Component, props). Component also receives onClose(result); the promise resolves
 * with that result, or with undefined when the user dismisses the sheet or the calling screen has closed.
 */
export function useOpenSheet() {
  const navigation = useNavigation();
  const isScreenOpen = useContext(ScreenOpenContext);

  return useCallback(
    (Component, props = {}) => {
      const isDoubleTap = pendingRequests.get(lastSheetId)?.Component === Component;
      if (isDoubleTap || !isScreenOpen()) return Promise.resolve(undefined);

      return new Promise((resolve) => {
        const sheetId = addSheetRequest({ Component, props, resolve });
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push(SHEET_ROUTE_NAME, { sheetId }));
      });
    },
    [isScreenOpen, navigation],
  );
}

function addSheetRequest(request) {
  lastSheetId += 1;
  pendingRequests.set(lastSheetId, request);
  return lastSheetId;
}
