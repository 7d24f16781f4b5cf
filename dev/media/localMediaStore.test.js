import AsyncStorage from '@react-native-async-storage/async-storage';
import { StorageFullError } from '@upcurl/mobile/src/services/media/mediaStore';
import { UnreadableRecordError } from '@upcurl/mobile/src/services/storage/recordFormat';
import { beforeEach, expect, test, vi } from 'vitest';

import { storedValues } from '../../tests/support/fakeAsyncStorage';
import { LocalMediaStore } from './localMediaStore';
import { MEDIA_PAGE_SIZE } from './mediaKeys';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../tests/support/fakeAsyncStorage'),
);

const PHOTO_FILE = { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg' };
const DISK_FULL_ERROR = new Error('ENOSPC');

const fileNames = new Set();
const fileStorage = {
  moveFile: async (_sourceUri, fileName) => fileNames.add(fileName),
  deleteFile: async (fileName) => fileNames.delete(fileName),
  getFileUri: async (fileName) => `file:///documents/${fileName}`,
  isStorageFull: (error) => error === DISK_FULL_ERROR,
};

const openStore = () => new LocalMediaStore(fileStorage);
const savePhoto = (store) => store.save('session', 'photo', PHOTO_FILE);

beforeEach(() => {
  vi.restoreAllMocks();
  storedValues.clear();
  fileNames.clear();
});

test('a saved item is listed after a restart', async () => {
  const item = await savePhoto(openStore());
  expect(await openStore().list()).toEqual([item]);
});

test.each([
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
  ['video/webm;codecs=vp8', 'webm'],
])('a %s clip has a relative path that ends in .%s', async (mimeType, extension) => {
  const item = await openStore().save('session', 'video', {
    uri: 'clip',
    mimeType,
    durationSec: 3,
  });
  expect(item.localUri).toBe(`${item.id}.${extension}`);
});

test('deleting an item removes its record and its file', async () => {
  const store = openStore();
  const keptItem = await savePhoto(store);

  await store.delete((await savePhoto(store)).id);

  expect(await openStore().list()).toEqual([keptItem]);
  expect([...fileNames]).toEqual([keptItem.localUri]);
});

test('an unknown id has no URI', async () => {
  expect(await openStore().uri('unknown')).toBeNull();
});

test.each([
  ['record', AsyncStorage, 'multiSet'],
  ['file', fileStorage, 'moveFile'],
])('a save whose %s does not fit changes nothing', async (_part, storage, methodName) => {
  const store = openStore();
  const earlierItem = await savePhoto(store);
  vi.spyOn(storage, methodName).mockRejectedValueOnce(DISK_FULL_ERROR);

  await expect(savePhoto(store)).rejects.toThrow(StorageFullError);

  expect(await store.list()).toEqual([earlierItem]);
  expect(await openStore().list()).toEqual([earlierItem]);
  expect([...fileNames]).toEqual([earlierItem.localUri]);
});

test('an item stays listed when its file cannot be deleted', async () => {
  const store = openStore();
  const item = await savePhoto(store);
  vi.spyOn(fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));

  await expect(store.delete(item.id)).rejects.toThrow('EBUSY');

  expect(await store.list()).toEqual([item]);
});

test('an unreadable page is reported and not overwritten', async () => {
  storedValues.set('upcurl:mediaPage:damaged', '{');

  await expect(savePhoto(openStore())).rejects.toThrow(UnreadableRecordError);

  expect([...storedValues]).toEqual([['upcurl:mediaPage:damaged', '{']]);
});

test('no stored value passes 100 kB, whatever the item count', async () => {
  const itemCount = 2 * MEDIA_PAGE_SIZE + 1;
  const store = openStore();
  for (let index = 0; index < itemCount; index++) await savePhoto(store);

  expect(Math.max(...[...storedValues.values()].map(({ length }) => length))).toBeLessThan(100_000);
  expect(await openStore().list()).toHaveLength(itemCount);
});
