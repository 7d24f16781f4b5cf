import { Directory, File, Paths } from 'expo-file-system';

import { phoneFileStorage } from './phoneFileStorage';

const journalDirectory = new Directory(Paths.document, 'journal');

/** Moves a new cache file, whose content is `fileName`, into the storage. Returns its former URI. */
async function storeFile(fileName) {
  const sourceFile = new File(Paths.cache, 'capture');
  sourceFile.write(fileName);
  await phoneFileStorage.moveFile(sourceFile.uri, fileName);
  return sourceFile.uri;
}

afterEach(() => {
  jest.restoreAllMocks();
  if (journalDirectory.exists) journalDirectory.delete();
});

test('a file is stored in the document directory, which the system never purges', async () => {
  await storeFile('photo.jpeg');

  const uri = await phoneFileStorage.getFileUri('photo.jpeg');

  expect(uri).toBe(`${Paths.document.uri}journal/photo.jpeg`);
});

test('a stored file leaves no copy in the cache', async () => {
  const sourceUri = await storeFile('photo.jpeg');

  expect(new File(sourceUri).exists).toBe(false);
});

test('a second file leaves the first unchanged', async () => {
  await storeFile('photo.jpeg');
  await storeFile('clip.mp4');

  const firstFile = new File(await phoneFileStorage.getFileUri('photo.jpeg'));

  expect(await firstFile.text()).toBe('photo.jpeg');
});

test('a missing source file is an error', async () => {
  const { uri } = new File(Paths.cache, 'missing');

  await expect(phoneFileStorage.moveFile(uri, 'photo.jpeg')).rejects.toThrow();
});

test('a deleted file has no URI', async () => {
  await storeFile('photo.jpeg');

  await phoneFileStorage.deleteFile('photo.jpeg');

  expect(await phoneFileStorage.getFileUri('photo.jpeg')).toBeNull();
});

test('deleting a missing file is no error', async () => {
  await expect(phoneFileStorage.deleteFile('missing.jpeg')).resolves.toBeUndefined();
});

test.each([
  [1_000_000, true],
  [1_000_000_000, false],
])('with %d free bytes, isStorageFull is %s', (freeBytes, expected) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);

  expect(phoneFileStorage.isStorageFull()).toBe(expected);
});
