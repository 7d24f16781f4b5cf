import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import differenceBy from 'lodash/differenceBy';

import {
  createUploadQueue,
  enqueueSessions,
  markSessionsSeen,
  recordAcceptance,
  recordRefusal,
  uploadQueueSchema,
} from '../../domain/community/uploadQueue';
import { sessionService } from '../sessions/sessionService';
import { recordStore } from '../storage/recordStore';

const getQueueKey = (userId) => `community:uploads:${userId}`;

function updateQueue(userId, getNextQueue) {
  return recordStore.update(getQueueKey(userId), uploadQueueSchema, (queue) =>
    getNextQueue(queue ?? createUploadQueue({ installId: randomUUID(), linkedAt: Date.now() })),
  );
}

/** Keeps one queue for each account. Every step is stored, so the app may stop at any point. */
class UploadService {
  #uploadMutex = new Mutex();

  /** Creates the queue on the first call. */
  async readQueue(userId) {
    const storedQueue = await recordStore.read(getQueueKey(userId), uploadQueueSchema);
    return storedQueue ?? updateQueue(userId, (queue) => queue);
  }

  enqueueSessions(userId, sessions) {
    return updateQueue(userId, (queue) => enqueueSessions(queue, sessions));
  }

  declineSessions(userId, sessions) {
    return updateQueue(userId, (queue) => markSessionsSeen(queue, sessions));
  }

  dismissRefusals(userId) {
    return updateQueue(userId, (queue) => ({ ...queue, refusalCount: 0 }));
  }

  removeQueue(userId) {
    return recordStore.remove(getQueueKey(userId));
  }

  /** Empties the queue. If the server cannot be reached, it rejects and the rest stays queued. */
  uploadResults(backend, userId, profile) {
    return this.#uploadMutex.runExclusive(async () => {
      let queue = await this.readQueue(userId);
      while (queue.results.length > 0) {
        const [result] = queue.results;
        const upload = { userId, installId: queue.installId, profile, result };
        const isAccepted = await backend.leaderboard.uploadResult(upload);
        const recordOutcome = isAccepted ? recordAcceptance : recordRefusal;
        queue = await updateQueue(userId, (latestQueue) => recordOutcome(latestQueue, result));
      }

      const uploadedSessions = queue.pendingSessions;
      await sessionService.markSynced(uploadedSessions);
      return updateQueue(userId, (latestQueue) => ({
        ...latestQueue,
        pendingSessions: differenceBy(latestQueue.pendingSessions, uploadedSessions, 'id'),
      }));
    });
  }
}

export const uploadService = new UploadService();
