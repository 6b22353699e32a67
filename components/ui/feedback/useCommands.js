import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction.js';

/**
 * Tracks the async functions behind a screen's buttons, of which one runs at a time.
 * commands has the keys of actionsByName; pendingName is the key of the running one, or null.
 */
export function useCommands(actionsByName) {
  const [lastName, setLastName] = useState(null);
  const { run, isPending, errorMessage } = useAsyncAction((name, args) => {
    setLastName(name);
    return actionsByName[name](...args);
  });
  const commandEntries = Object.keys(actionsByName).map((name) => [name, (...args) => run(name, args)]);

  return {
    commands: Object.fromEntries(commandEntries),
    pendingName: isPending ? lastName : null,
    errorMessage,
  };
}
