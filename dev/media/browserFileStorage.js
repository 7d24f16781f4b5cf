import { del, get, set } from 'idb-keyval';

import { getBlobKey } from './mediaKeys';

const objectUrlsByFileName = new Map();

/** Keeps media files as blobs in IndexedDB. */
export const browserFileStorage = {
  async moveFile(sourceUri, fileName) {
    const response = await fetch(sourceUri);
    await set(getBlobKey(fileName), await response.blob());
    URL.revokeObjectURL(sourceUri);
  },

  async deleteFile(fileName) {
    await del(getBlobKey(fileName));
    URL.revokeObjectURL(objectUrlsByFileName.get(fileName));
    objectUrlsByFileName.delete(fileName);
  },

  async getFileUri(fileName) {
    if (!objectUrlsByFileName.has(fileName)) {
      const blob = await get(getBlobKey(fileName));
      if (!blob) return null;
      objectUrlsByFileName.set(fileName, URL.createObjectURL(blob));
    }
    return objectUrlsByFileName.get(fileName);
  },

  isStorageFull: (error) => error.name === 'QuotaExceededError',
};
