import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device services that the entry point passed to App. docs/architecture.md lists them. */
export function useServices() {
  return useContext(ServicesContext);
}
