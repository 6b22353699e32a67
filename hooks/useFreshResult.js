import { useState } from 'react';

/**
 * Hides the data that was cached before the component mounted, so an editor never starts from an older version.
 * query is the result of an RTK Query hook that was called with refetchOnMountOrArgChange.
 */
export function useFreshResult(query) {
  const [cachedTimestamp] = useState(query.fulfilledTimeStamp);
  const isFresh = query.fulfilledTimeStamp !== cachedTimestamp;
  return isFresh ? query : { ...query, currentData: undefined };
}
