import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { getUserMessage, isUnexpectedError } from '../../../domain/common/UserError.js';
import { ScreenOpenContext } from '../layout/ScreenOpenContext.js';
import { useShowToast } from './Toast.js';

/** Holds reportError(error), which receives an action's unexpected exceptions. */
export const ReportErrorContext = createContext(null);

/**
 * Tracks an async function for a button. run(...args) ignores calls while one is pending and never
 * rejects: a failure sets errorMessage to the error's userMessage and passes it to onError.
 * If the screen has closed meanwhile, the message shows as a toast instead.
 */
export function useAsyncAction(action, onError) {
  const reportError = useContext(ReportErrorContext);
  const isScreenOpen = useContext(ScreenOpenContext);
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const clearError = useCallback(() => setErrorMessage(null), []);
  // State updates only after a render, too late to stop the second tap of a double tap.
  const isPendingRef = useRef(false);

  async function run(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    clearError();
    try {
      await action(...args);
    } catch (error) {
      if (isUnexpectedError(error)) reportError(error);
      const userMessage = getUserMessage(error);
      setErrorMessage(userMessage);
      if (isScreenOpen()) onError?.(userMessage);
      else showToast({ message: userMessage, isError: true });
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { run, isPending, errorMessage, clearError };
}

/** Like useAsyncAction, for a control with no room for a message: a failure shows as a toast. */
export function useToastAction(action) {
  const showToast = useShowToast();
  return useAsyncAction(action, (message) => showToast({ message, isError: true }));
}
