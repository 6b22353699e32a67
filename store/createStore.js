import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api, refreshSessionData } from './api.js';
import { authSlice, userChanged } from './authSlice.js';
import './catalogueApi.js';
import { connectionSlice, networkChanged } from './connectionSlice.js';
import { preferencesChanged, preferencesSlice, restoreUserPreferences } from './preferencesSlice.js';

export function createStore(services) {
  return configureStore({
    reducer: combineSlices(api, authSlice, connectionSlice, preferencesSlice),
    middleware: (getDefaultMiddleware) =>
      // The two development checks walk the whole catalogue on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

/** At launch, loads the price lists that the user last had beside the session, and not a round trip after it. */
function prefetchPriceLists() {
  return async (dispatch, getState, { preferences }) => {
    const access = await preferences.findPriceListAccess();
    if (access) dispatch(api.util.prefetch('listPriceLists', access));
  };
}

function clearUserData() {
  return async (dispatch, getState, { device, preferences }) => {
    dispatch(api.util.resetApiState());
    await Promise.all([
      device.files.clearCache(),
      device.reminders.clearAll(),
      preferences.savePriceListAccess(null),
    ]);
  };
}

/** Dispatches the stored appearance, and Auth and NetInfo events. The thunk returns the unsubscribe function. */
export function startSubscriptions() {
  return (dispatch, getState, services) => {
    function handleUserChange(userId) {
      dispatch(userChanged(userId));
      const thunks =
        userId === null ? [clearUserData()] : [prefetchPriceLists(), restoreUserPreferences(userId)];
      for (const thunk of thunks) dispatch(thunk).catch(services.reportError);
    }

    services.preferences
      .getAppearance()
      .then((appearance) => dispatch(preferencesChanged({ appearance })))
      .catch(services.reportError);
    const unsubscribeFunctions = [
      services.account.subscribeToUserId(handleUserChange),
      services.account.subscribeToRoleChanges(() => dispatch(refreshSessionData())),
      services.device.network.subscribeToChanges((hasNetwork) => dispatch(networkChanged(hasNetwork))),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
