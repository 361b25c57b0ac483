import { launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from '../../src/services/imagePicker';
import { fileUris, protectedUris, resetFiles } from './support/fakeFileSystem';
import { createCodedError } from './support/utilities';

jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
// The mock has no permission functions, so a permission request would throw.
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const IMAGES = ['b', 'a'].map((name) => ({
  uri: `file:///cache/ImagePicker/${name}.png`,
  width: 9,
  height: 20,
}));

beforeEach(() => resetFiles(IMAGES.map(({ uri }) => uri)));

test('returns the images in selection order, without metadata', async () => {
  const assets = IMAGES.map((image) => ({ ...image, assetId: '1', fileName: 'chat.png' }));
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await imagePicker.pickImages({ limit: 10 })).toEqual({ status: 'picked', images: IMAGES });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true, selectionLimit: 10 }),
  );
});

test('reports a cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickImages({ limit: 1 })).toEqual({ status: 'cancelled', images: [] });
});

test('a failed selection rejects and leaves no copies', async () => {
  launchImageLibraryAsync.mockRejectedValue(createCodedError('ERR_FAILED_TO_READ_IMAGE'));

  await expect(imagePicker.pickImages({ limit: 3 })).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
  expect([...fileUris]).toEqual([]);
});

test('deleteImages is idempotent', async () => {
  await imagePicker.deleteImages(IMAGES);
  await imagePicker.deleteImages(IMAGES);
  expect([...fileUris]).toEqual([]);
});

test('deleteImages continues after a failure and then rejects', async () => {
  protectedUris.add(IMAGES[0].uri);
  await expect(imagePicker.deleteImages(IMAGES)).rejects.toThrow('Unable to delete');
  expect([...fileUris]).toEqual([IMAGES[0].uri]);
});

test('deleteImages never deletes an original', async () => {
  resetFiles(['content://media/1']);
  await imagePicker.deleteImages([{ uri: 'content://media/1' }]);
  expect([...fileUris]).toEqual(['content://media/1']);
});
