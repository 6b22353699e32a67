import { useEffect, useState } from 'react';
import { useAsyncAction } from './useAsyncAction.js';

/**
 * Runs the async actions of a screen's buttons one at a time, with a shared errorMessage.
 * commands has the keys of actionsByName; pendingName is the key of the running action, or null.
 * errorMessage clears when resetKey changes, such as the status that a failed action was meant to change.
 */
export function useCommands(actionsByName, { resetKey } = {}) {
  const [lastName, setLastName] = useState(null);
  const { run, isPending, errorMessage, clearError } = useAsyncAction((name, ...args) => {
    setLastName(name);
    return actionsByName[name](...args);
  });
  useEffect(clearError, [clearError, resetKey]);

  const commands = {};
  for (const name of Object.keys(actionsByName)) {
    commands[name] = (...args) => run(name, ...args);
  }
  return { commands, pendingName: isPending ? lastName : null, errorMessage, clearError };
}
