import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deleteIfExists } from './fileCache';

const PERMISSION_ERROR_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

// The system picker runs outside the app, so no photo library permission is requested.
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
    if (PERMISSION_ERROR_CODES.includes(error.code)) return { status: 'denied', images: [] };
    throw error;
  }
}

async function deleteImages(images) {
  // For an unknown media type, Android returns the content:// URI of the user's original, not a copy.
  const copies = images.filter(({ uri }) => uri.startsWith('file://'));
  await Promise.all(copies.map(async ({ uri }) => deleteIfExists(new File(uri))));
}

export const imagePicker = { pickImages, deleteImages };
