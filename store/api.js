import { createApi } from '@reduxjs/toolkit/query/react';
import { getUserMessage } from '../domain/UserError.js';
import { revokeSession } from './authSlice.js';
import { backendLost } from './connectionSlice.js';

/** Each endpoint's `query` returns a function of the services; this runs it and reacts to its failure. */
async function runServiceCall(serviceCall, { extra: services, dispatch }) {
  try {
    return { data: (await serviceCall(services)) ?? null };
  } catch (error) {
    if (error.code === 'offline') dispatch(backendLost());
    if (error.code === 'account-disabled') await dispatch(revokeSession());
    return { error: { code: error.code, message: error.message, userMessage: getUserMessage(error) } };
  }
}

/** Each area injects its own endpoints. */
export const api = createApi({
  baseQuery: runServiceCall,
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
