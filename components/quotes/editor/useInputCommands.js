import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useCommands, useStableCallback } from '../../ui/index.js';

/** Like useCommands, but errorMessage is null once input differs from what it was when the command ended. */
export function useInputCommands(input, actionsByName) {
  const [lastInput, setLastInput] = useState(input);
  const recordInput = useStableCallback(() => setLastInput(input));
  const actionEntries = Object.entries(actionsByName).map(([name, action]) => [
    name,
    () => action().finally(recordInput),
  ]);
  const { errorMessage, ...commandState } = useCommands(Object.fromEntries(actionEntries));

  return { ...commandState, errorMessage: errorMessage && isEqual(input, lastInput) ? errorMessage : null };
}
