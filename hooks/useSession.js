import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** Returns { user, company, currentDate }, where currentDate is today in the company's time zone. */
export function useSession() {
  return useContext(SessionContext);
}
