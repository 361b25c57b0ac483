import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deleteIfExists, PICKER_DIRECTORY_NAME } from './fileCache';

// The system picker runs outside the app and needs no permission, so the status is never 'denied'.
async function pickImages({ limit }) {
  try {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
      quality: 1,
    });
    if (result.canceled) return { status: 'cancelled', images: [] };
    return {
      status: 'picked',
      images: result.assets.map(({ uri, width, height }) => ({ uri, width, height })),
    };
  } catch (error) {
    // One unreadable image fails the selection after the previous ones have been copied.
    deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    throw error;
  }
}

async function deleteImages(images) {
  // For an unknown media type, Android returns the content:// URI of the user's original, not a copy.
  const copies = images.filter(({ uri }) => uri.startsWith('file://'));
  await Promise.all(copies.map(async ({ uri }) => deleteIfExists(new File(uri))));
}

export const imagePicker = { pickImages, deleteImages };
