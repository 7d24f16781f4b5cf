import { Mutex } from 'async-mutex';
import orderBy from 'lodash/orderBy';

/** The journal's rules over a MediaStore. */
export class JournalService {
  #mediaStore;
  #writeMutex = new Mutex();
  // Captures that the store does not hold yet. `file` is null while the camera is still working.
  #pendingCaptures = new Set();

  constructor(mediaStore) {
    this.#mediaStore = mediaStore;
  }

  /** Returns every item, newest first. */
  async listItems() {
    return orderBy(await this.#mediaStore.list(), 'createdAt', 'desc');
  }

  getUri(mediaId) {
    return this.#mediaStore.uri(mediaId);
  }

  /**
   * Saves the file that `captureFile` resolves with, and returns its item. Returns null when there is
   * no file, or when the session's media was deleted in the meantime.
   */
  async captureItem(sessionId, kind, captureFile) {
    const capture = { sessionId, kind, file: null, hasSaveFailed: false };
    this.#pendingCaptures.add(capture);
    try {
      capture.file = await captureFile();
    } finally {
      if (!capture.file) this.#pendingCaptures.delete(capture);
    }
    return capture.file ? this.#saveCapture(capture) : null;
  }

  /** Returns `{ sessionId, kind }` for each capture that the store refused. */
  listUnsavedCaptures() {
    return this.#listFailedCaptures().map(({ sessionId, kind }) => ({ sessionId, kind }));
  }

  async retryUnsavedCaptures() {
    for (const capture of this.#listFailedCaptures()) await this.#saveCapture(capture);
  }

  deleteItem(mediaId) {
    return this.#writeMutex.runExclusive(() => this.#mediaStore.delete(mediaId));
  }

  /** Also cancels the session's pending captures, such as a clip that is still being recorded. */
  deleteSessionItems(sessionId) {
    for (const capture of this.#pendingCaptures) {
      if (capture.sessionId === sessionId) this.#pendingCaptures.delete(capture);
    }
    return this.#writeMutex.runExclusive(async () => {
      for (const item of await this.#mediaStore.list()) {
        if (item.sessionId === sessionId) await this.#mediaStore.delete(item.id);
      }
    });
  }

  #listFailedCaptures() {
    return [...this.#pendingCaptures].filter(({ hasSaveFailed }) => hasSaveFailed);
  }

  #saveCapture(capture) {
    return this.#writeMutex.runExclusive(async () => {
      if (!this.#pendingCaptures.has(capture)) return null;
      try {
        const item = await this.#mediaStore.save(capture.sessionId, capture.kind, capture.file);
        this.#pendingCaptures.delete(capture);
        return item;
      } catch (error) {
        capture.hasSaveFailed = true;
        throw error;
      }
    });
  }
}
