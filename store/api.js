import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { getUserMessage, isUnexpectedError } from '../domain/common/UserError.js';
import { USER_MESSAGES } from '../services/ServiceError.js';
import { revokeSession } from './authSlice.js';
import { backendLost } from './connectionSlice.js';

const QUERY_FAILURE_MESSAGES = {
  offline: USER_MESSAGES.offline,
  unconfirmed: 'The server didn’t answer. Try again.',
};

// Reloading these downloads only what has a newer version.
const SHARED_DATA_TAGS = ['Session', 'Product', 'PriceList'];
// Each of these failures can mean that the user's role, their prices or the data format has changed.
const OUTDATED_SESSION_CODES = ['permission-denied', 'app-outdated'];

export const refreshSharedData = () => api.util.invalidateTags(SHARED_DATA_TAGS);

/** Like refreshSharedData, and also reloads the tasks and the dashboard. */
export const refreshSessionData = () =>
  api.util.invalidateTags([...SHARED_DATA_TAGS, 'Task', 'SalesFigures']);

async function handleFailure({ code }, { dispatch, type, endpoint }) {
  if (code === 'offline') dispatch(backendLost());
  if (code === 'account-disabled') await dispatch(revokeSession());
  if (!OUTDATED_SESSION_CODES.includes(code) || endpoint === 'getSession') return;
  // A denied query that invalidated its own tag would repeat forever.
  dispatch(type === 'mutation' ? refreshSessionData() : api.util.invalidateTags(['Session']));
}

/** Returns an endpoint's queryFn, which runs callService(services, argument, queryApi) and reacts to its failure. */
export function createQueryFn(callService) {
  return async (argument, queryApi) => {
    const { extra: services, getState, type } = queryApi;
    const { userId } = getState().auth;
    try {
      return { data: (await callService(services, argument, queryApi)) ?? null };
    } catch (error) {
      if (isUnexpectedError(error)) services.reportError(error);
      if (getState().auth.userId === userId) await handleFailure(error, queryApi);
      const userMessage = (type === 'query' && QUERY_FAILURE_MESSAGES[error.code]) || getUserMessage(error);
      return { error: { code: error.code, message: error.message, userMessage, conflict: error.conflict } };
    }
  };
}

/** Like createQueryFn, for an infinite query. listPage receives the query's options with the page's cursor. */
export function createPageQueryFn(listPage) {
  return createQueryFn((services, { queryArg, pageParam }) =>
    listPage(services, { ...queryArg, cursor: pageParam }),
  );
}

/** Each area injects its own endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: [
    'Activity',
    'Attachment',
    'Deck',
    'FailedQuery',
    'Lead',
    'Order',
    'PriceList',
    'Product',
    'Quote',
    'SalesFigures',
    'Session',
    'Task',
    'User',
  ],
  endpoints: () => ({}),
});

/** For an infinite query whose service returns { items, nextCursor }. */
export const CURSOR_PAGING = { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor };

/** Every query's providesTags. Reconnection repeats the queries tagged FailedQuery, and never a write. */
export function provideTags(...tags) {
  return (result, error) => (error ? [...tags, 'FailedQuery'] : tags);
}
