import { Directory, Paths } from 'expo-file-system';

import { runBestEffort } from './runBestEffort';

export const EXPORT_DIRECTORY_NAME = 'Export';
export const PICKER_DIRECTORY_NAME = 'ImagePicker';

// expo-image-picker and expo-print choose the first two names.
const USER_CONTENT_DIRECTORY_NAMES = [PICKER_DIRECTORY_NAME, 'Print', EXPORT_DIRECTORY_NAME];

export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

export function deleteUserContentFiles() {
  USER_CONTENT_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}

export const fileCache = {
  async clear() {
    deleteUserContentFiles();
    // The system keeps entries here that the app may not delete; they must not fail "Delete all data".
    for (const entry of Paths.cache.list()) {
      await runBestEffort('deleteCacheEntry', () => entry.delete());
    }
  },
};
