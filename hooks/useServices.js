import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** For device adapters, image sources and reportError. Backend data goes through store/. */
export function useServices() {
  return useContext(ServicesContext);
}
