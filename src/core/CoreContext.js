import { createContext, useContext } from 'react';

export const CoreContext = createContext(null);

/** @returns {Awaited<ReturnType<typeof import('./loadCore').loadCore>>} */
export function useCore() {
  return useContext(CoreContext);
}

/** @returns {import('./services/contract').Services} */
export function useServices() {
  return useCore().services;
}
