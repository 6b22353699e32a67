import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction.js';

/**
 * Runs the async actions of a screen's buttons one at a time, with a shared errorMessage.
 * commands has the keys of actionsByName; pendingName is the key of the running action, or null.
 */
export function useCommands(actionsByName) {
  const [lastName, setLastName] = useState(null);
  const { run, isPending, errorMessage, clearError } = useAsyncAction((name, ...args) => {
    setLastName(name);
    return actionsByName[name](...args);
  });

  const commands = {};
  for (const name of Object.keys(actionsByName)) {
    commands[name] = (...args) => run(name, ...args);
  }
  return { commands, pendingName: isPending ? lastName : null, errorMessage, clearError };
}
