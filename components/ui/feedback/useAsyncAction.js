import { useRef, useState } from 'react';
import { getUserMessage } from '../../../domain/common/UserError.js';
import { useShowToast } from './Toast.js';

/**
 * Tracks an async function for a button. run(...args) ignores calls while one is pending and never
 * rejects: a failure sets errorMessage to the error's userMessage and passes it to onError.
 */
export function useAsyncAction(action, onError) {
  const [state, setState] = useState({ isPending: false, errorMessage: null });
  // State updates only after a render, too late to stop the second tap of a double tap.
  const isPendingRef = useRef(false);

  async function run(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ isPending: true, errorMessage: null });
    let errorMessage = null;
    try {
      await action(...args);
    } catch (error) {
      errorMessage = getUserMessage(error);
      onError?.(errorMessage);
    }
    isPendingRef.current = false;
    setState({ isPending: false, errorMessage });
  }

  return { ...state, run };
}

/** Like useAsyncAction, for a control with no room for a message: a failure shows as a toast. */
export function useToastAction(action) {
  const showToast = useShowToast();
  return useAsyncAction(action, (message) => showToast({ message, isError: true }));
}
