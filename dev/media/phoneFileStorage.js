import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'journal';
const LOW_SPACE_BYTES = 20_000_000;

const getFile = (fileName) => new File(Paths.document, DIRECTORY_NAME, fileName);

/** Keeps media files in the app's document directory. */
export const phoneFileStorage = {
  // The cache and the document directory share a volume, so a move needs no free space.
  async moveFile(sourceUri, fileName) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileName));
  },

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  async getFileUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },

  // Neither expo-file-system nor AsyncStorage gives a full disk an error code of its own.
  isStorageFull: () => Paths.availableDiskSpace < LOW_SPACE_BYTES,
};
