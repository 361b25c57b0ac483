import { fileCache } from '../../src/services/fileCache';
import { fileUris, protectedUris, resetFiles } from './support/fakeFileSystem';
import { spyOnWarnings } from './support/utilities';

jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));

beforeEach(() =>
  resetFiles(['file:///cache/Snapshots/1', 'file:///cache/ImagePicker/1.png', 'file:///cache/1.tmp']),
);

test('deletes every entry', async () => {
  await fileCache.clear();
  expect([...fileUris]).toEqual([]);
});

test('skips an entry that the system protects', async () => {
  spyOnWarnings();
  protectedUris.add('file:///cache/Snapshots');
  await fileCache.clear();
  expect([...fileUris]).toEqual(['file:///cache/Snapshots/1']);
});

test('rejects when user content remains', async () => {
  protectedUris.add('file:///cache/ImagePicker');
  await expect(fileCache.clear()).rejects.toThrow('Unable to delete');
});
