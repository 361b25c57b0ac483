import { createContext, useContext } from 'react';

export const DeleteAllDataContext = createContext(null);

/** Returns `deleteAllData()`, which unmounts every screen, erases the device and starts at onboarding. */
export function useDeleteAllData() {
  return useContext(DeleteAllDataContext);
}
