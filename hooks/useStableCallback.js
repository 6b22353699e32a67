import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a fixed identity that calls the latest callback, so memoized rows do not re-render. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
