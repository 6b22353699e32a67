import { createContext } from 'react';

/** Holds isScreenOpen(), which is false once the enclosing screen or sheet has left its stack. */
export const ScreenOpenContext = createContext(() => true);
