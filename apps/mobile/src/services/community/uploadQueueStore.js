// A queue's `seenSessionIds` grow with the history, and an upload rewrites the queue several times.
// So the queue's record keeps only the newest ids. The rest are in pages, each written once.
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { z } from 'zod';

import { createUploadQueue, uploadQueueSchema } from '../../domain/community/uploadQueue';
import { recordStore } from '../storage/recordStore';

export const SEEN_PAGE_SIZE = 50;

const recordSchema = uploadQueueSchema.extend({ seenPageCount: z.int() });
const pageSchema = uploadQueueSchema.shape.seenSessionIds;

const getQueueKey = (userId) => `community:uploads:${userId}`;
const getPagePrefix = (userId) => `community:seen:${userId}:`;

const writeRecord = (userId, record) =>
  recordStore.write(getQueueKey(userId), recordSchema, record);

async function readOrCreateRecord(userId) {
  const storedRecord = await recordStore.read(getQueueKey(userId), recordSchema);
  if (storedRecord) return storedRecord;
  const queue = createUploadQueue({ installId: randomUUID(), linkedAt: Date.now() });
  const record = { ...queue, seenPageCount: 0 };
  await writeRecord(userId, record);
  return record;
}

async function readQueueWithPages(userId) {
  const record = await readOrCreateRecord(userId);
  const readPage = (index) => recordStore.read(getPagePrefix(userId) + index, pageSchema);
  const pages = await Promise.all(times(record.seenPageCount, readPage));
  // A page is null once it has been moved to quarantine.
  const pagedIds = pages.flatMap((page) => page ?? []);
  return {
    queue: { ...record, seenSessionIds: [...pagedIds, ...record.seenSessionIds] },
    pagedIdCount: pagedIds.length,
  };
}

/** Stores one queue for each account, and creates it on first use. */
class UploadQueueStore {
  #mutex = new Mutex();

  readQueue(userId) {
    return this.#mutex.runExclusive(async () => (await readQueueWithPages(userId)).queue);
  }

  /** Stores and returns `getNextQueue(queue)`, which may only append to `seenSessionIds`. */
  updateQueue(userId, getNextQueue) {
    return this.#mutex.runExclusive(async () => {
      const { queue, pagedIdCount } = await readQueueWithPages(userId);
      const nextQueue = getNextQueue(queue);
      const newPages = chunk(nextQueue.seenSessionIds.slice(pagedIdCount), SEEN_PAGE_SIZE);
      const newestIds = newPages.pop() ?? [];
      const seenPageCount = queue.seenPageCount + newPages.length;

      // A page exists once the record counts it, so a failure between the writes changes nothing.
      await recordStore.writeMany(
        pageSchema,
        newPages.map((ids, index) => [getPagePrefix(userId) + (queue.seenPageCount + index), ids]),
      );
      await writeRecord(userId, { ...nextQueue, seenPageCount, seenSessionIds: newestIds });
      return { ...nextQueue, seenPageCount };
    });
  }

  /** As `readQueue`, but reads no page, so `seenSessionIds` is incomplete. */
  readRecord(userId) {
    return this.#mutex.runExclusive(() => readOrCreateRecord(userId));
  }

  /** As `updateQueue`, for a change that neither uses nor alters `seenSessionIds`. */
  updateRecord(userId, getNextRecord) {
    return this.#mutex.runExclusive(async () => {
      const record = getNextRecord(await readOrCreateRecord(userId));
      await writeRecord(userId, record);
      return record;
    });
  }

  removeQueue(userId) {
    return this.#mutex.runExclusive(async () => {
      const pageKeys = await recordStore.listKeys(getPagePrefix(userId));
      for (const key of [getQueueKey(userId), ...pageKeys]) await recordStore.remove(key);
    });
  }
}

export const uploadQueueStore = new UploadQueueStore();
