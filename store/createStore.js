import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api.js';
import { authSlice, userChanged } from './authSlice.js';
import { connectionSlice, networkChanged } from './connectionSlice.js';
import { appearanceChanged, preferencesSlice } from './preferencesSlice.js';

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

/** Dispatches the stored appearance, and Auth and NetInfo events. The thunk returns the unsubscribe function. */
export function startSubscriptions() {
  return (dispatch, getState, services) => {
    const { files, network, reminders } = services.device;

    function handleUserChange(userId) {
      dispatch(userChanged(userId));
      if (userId !== null) return;
      dispatch(api.util.resetApiState());
      Promise.all([files.clearCache(), reminders.clearAll()]).catch(services.reportError);
    }

    services.preferences
      .getAppearance()
      .then((appearance) => dispatch(appearanceChanged(appearance)))
      .catch(services.reportError);
    const unsubscribeFunctions = [
      services.account.subscribeToUserId(handleUserChange),
      network.subscribeToChanges((hasNetwork) => dispatch(networkChanged(hasNetwork))),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
