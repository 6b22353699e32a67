import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { getUserMessage, isUnexpectedError } from '../domain/common/UserError.js';
import { USER_MESSAGES } from '../services/ServiceError.js';
import { revokeSession } from './authSlice.js';
import { backendLost } from './connectionSlice.js';

const QUERY_FAILURE_MESSAGES = {
  offline: USER_MESSAGES.offline,
  unconfirmed: 'The server didn’t answer. Try again.',
};

/** Returns an endpoint's queryFn, which runs callService(services, argument) and reacts to its failure. */
export function createQueryFn(callService) {
  return async (argument, { extra: services, dispatch, getState, type }) => {
    const { userId } = getState().auth;
    try {
      return { data: (await callService(services, argument)) ?? null };
    } catch (error) {
      if (isUnexpectedError(error)) services.reportError(error);
      const isSameUser = getState().auth.userId === userId;
      if (isSameUser && error.code === 'offline') dispatch(backendLost());
      if (isSameUser && error.code === 'account-disabled') await dispatch(revokeSession());
      // The session then names the newer format, and SessionProvider replaces the app.
      if (error.code === 'app-outdated' && type === 'mutation') {
        dispatch(api.util.invalidateTags(['Session']));
      }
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
