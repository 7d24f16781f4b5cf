import { getFileExtension } from '@upcurl/mobile/src/domain/journal/mediaItem';
import { toDay } from '@upcurl/mobile/src/domain/progress/calendarDay';
import { StorageFullError } from '@upcurl/mobile/src/services/media/mediaStore';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';

import { MediaIndex } from './mediaIndex';

function createMediaItem(sessionId, kind, { mimeType, durationSec }) {
  const id = randomUUID();
  const createdAt = Date.now();
  return {
    id,
    sessionId,
    kind,
    localUri: `${id}.${getFileExtension(mimeType)}`,
    mimeType,
    durationSec: kind === 'video' ? Math.round(durationSec) : null,
    createdAt,
    day: toDay(createdAt),
  };
}

/**
 * A MediaStore with its records in AsyncStorage and its files in `fileStorage`. A record is written
 * before its file and removed after it, so that no failure leaves a file that the user cannot delete.
 */
export class LocalMediaStore {
  #fileStorage;
  #index = new MediaIndex();
  #mutex = new Mutex();

  constructor(fileStorage) {
    this.#fileStorage = fileStorage;
  }

  async save(sessionId, kind, file) {
    const item = createMediaItem(sessionId, kind, file);
    try {
      await this.#mutex.runExclusive(() => this.#addItem(item, file.uri));
    } catch (error) {
      throw this.#fileStorage.isStorageFull(error) ? new StorageFullError(error) : error;
    }
    return item;
  }

  list() {
    return this.#mutex.runExclusive(() => this.#index.listItems());
  }

  delete(id) {
    return this.#mutex.runExclusive(async () => {
      const item = await this.#index.findItem(id);
      if (!item) return;
      await this.#fileStorage.deleteFile(item.localUri);
      await this.#index.removeItem(id);
    });
  }

  async uri(id) {
    const item = await this.#mutex.runExclusive(() => this.#index.findItem(id));
    // Outside the mutex, so that a grid reads its files in parallel.
    return item ? this.#fileStorage.getFileUri(item.localUri) : null;
  }

  async #addItem(item, sourceUri) {
    await this.#index.addItem(item);
    try {
      await this.#fileStorage.moveFile(sourceUri, item.localUri);
    } catch (error) {
      await this.#index.removeItem(item.id);
      throw error;
    }
  }
}
