// Lets a mutation update the cache from its own result, where invalidating tags would cost another round trip.
import { api } from './api.js';

/** Returns a mutation's onQueryStarted, which calls updateCache(result, argument, dispatch) if it succeeds. */
export function handleSuccess(updateCache) {
  return async (argument, { dispatch, queryFulfilled }) => {
    const [outcome] = await Promise.allSettled([queryFulfilled]);
    if (outcome.status === 'fulfilled') updateCache(outcome.value.data, argument, dispatch);
  };
}

/** A response that is already on its way may predate the mutation, and would overwrite the update. */
function refetchIfRunning(endpointName, queryArgument) {
  return async (dispatch, getState) => {
    const endpoint = api.endpoints[endpointName];
    const selectQuery = endpoint.select(queryArgument);
    if (!selectQuery(getState()).isLoading) return;
    await dispatch(api.util.getRunningQueryThunk(endpointName, queryArgument));
    if (!selectQuery(getState()).isSuccess) return;
    dispatch(endpoint.initiate(queryArgument, { subscribe: false, forceRefetch: true }));
  };
}

/** Applies updateData(draft, queryArgument) to each cached result of an endpoint. The thunk returns an undo function. */
export function updateCachedQueries(endpointName, updateData) {
  return (dispatch, getState) => {
    const patches = api.util.selectCachedArgsForQuery(getState(), endpointName).map((queryArgument) => {
      dispatch(refetchIfRunning(endpointName, queryArgument));
      return dispatch(
        api.util.updateQueryData(endpointName, queryArgument, (draft) => updateData(draft, queryArgument)),
      );
    });
    return () => patches.forEach((patch) => patch.undo());
  };
}

/** Merges record into its item, if the loaded pages have one. */
export function replacePageItem({ pages }, record) {
  const item = pages.flatMap(({ items }) => items).find(({ id }) => id === record.id);
  if (item) Object.assign(item, record);
}

export function removePageItem({ pages }, id) {
  for (const page of pages) page.items = page.items.filter((item) => item.id !== id);
}

/** Moves or adds record to its position in compareItems' order, unless that is on a page that has not loaded. */
export function insertPageItem(data, record, compareItems = () => -1) {
  removePageItem(data, record.id);
  const followsRecord = (item) => compareItems(record, item) < 0;
  const page = data.pages.find(({ items }) => items.some(followsRecord));
  const lastPage = data.pages.at(-1);
  if (page) page.items.splice(page.items.findIndex(followsRecord), 0, record);
  else if (lastPage.nextCursor === null) lastPage.items.push(record);
}
