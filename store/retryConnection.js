import { api } from './api.js';
import { backendReached } from './connectionSlice.js';

/** Clears the offline state if the backend answers, whatever NetInfo says, and repeats the queries that failed. */
export function retryConnection() {
  return async (dispatch, getState, services) => {
    const isReachable = await services.connection.isBackendReachable();
    if (!isReachable || !getState().connection.isOffline) return;
    dispatch(backendReached());
    dispatch(api.util.invalidateTags(['FailedQuery']));
  };
}
