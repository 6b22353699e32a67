import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../store/api.js';

/**
 * writeAll(requests) awaits sendRequest(request, previousResult) for each request in turn, stops at the first
 * failure, and invalidates tags. progress is from 0 to 1 meanwhile, and otherwise null.
 */
export function useBatchWrite(sendRequest, tags = ['Product', 'PriceList']) {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);

  async function sendAll(requests) {
    let previousResult = null;
    for (const [index, request] of requests.entries()) {
      setProgress(index / requests.length);
      previousResult = await sendRequest(request, previousResult);
    }
  }

  function finishWriting() {
    setProgress(null);
    dispatch(api.util.invalidateTags(tags));
  }

  return { progress, writeAll: (requests) => sendAll(requests).finally(finishWriting) };
}
