import { Mutex } from 'async-mutex';
import orderBy from 'lodash/orderBy';

import { deleteTemporaryFile } from './temporaryFile';

/** The journal's rules over a MediaStore. A capture is a photo or clip that the store lacks so far. */
export class JournalService {
  #mediaStore;
  #storeMutex = new Mutex();
  // The camera is still working on these.
  #activeCaptures = new Set();
  // The store refused these. Their temporary files are kept for a retry.
  #unsavedCaptures = new Set();

  constructor(mediaStore) {
    this.#mediaStore = mediaStore;
  }

  /** Returns every item, newest first. */
  async listItems() {
    const items = await this.#storeMutex.runExclusive(() => this.#mediaStore.list());
    return orderBy(items, 'createdAt', 'desc');
  }

  getUri(mediaId) {
    return this.#mediaStore.uri(mediaId);
  }

  /**
   * Saves the file that `captureFile` resolves with, and returns its item. Returns null when there is
   * no file, or when the session's media was deleted in the meantime.
   */
  async captureItem(sessionId, kind, captureFile) {
    const capture = { sessionId, kind, file: null, isCancelled: false };
    this.#activeCaptures.add(capture);
    try {
      capture.file = await captureFile();
    } finally {
      this.#activeCaptures.delete(capture);
    }
    if (!capture.file) return null;
    if (capture.isCancelled) {
      deleteTemporaryFile(capture.file.uri);
      return null;
    }
    return this.#storeMutex.runExclusive(() => this.#saveCapture(capture));
  }

  listUnsavedCaptures() {
    return [...this.#unsavedCaptures].map(({ sessionId, kind }) => ({ sessionId, kind }));
  }

  retryUnsavedCaptures() {
    return this.#storeMutex.runExclusive(async () => {
      for (const capture of this.#unsavedCaptures) await this.#saveCapture(capture);
    });
  }

  deleteItem(mediaId) {
    return this.#storeMutex.runExclusive(() => this.#mediaStore.delete(mediaId));
  }

  /** Also drops the session's captures, such as a clip that is still being recorded. */
  deleteSessionItems(sessionId) {
    const selectForSession = (entries) =>
      [...entries].filter((entry) => entry.sessionId === sessionId);

    for (const capture of selectForSession(this.#activeCaptures)) capture.isCancelled = true;
    return this.#storeMutex.runExclusive(async () => {
      for (const capture of selectForSession(this.#unsavedCaptures)) {
        this.#unsavedCaptures.delete(capture);
        deleteTemporaryFile(capture.file.uri);
      }
      for (const { id } of selectForSession(await this.#mediaStore.list())) {
        await this.#mediaStore.delete(id);
      }
    });
  }

  async #saveCapture(capture) {
    try {
      const item = await this.#mediaStore.save(capture.sessionId, capture.kind, capture.file);
      this.#unsavedCaptures.delete(capture);
      return item;
    } catch (error) {
      this.#unsavedCaptures.add(capture);
      throw error;
    }
  }
}
