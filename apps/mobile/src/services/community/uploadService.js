import { Mutex } from 'async-mutex';
import differenceBy from 'lodash/differenceBy';

import {
  enqueueSessions,
  markSessionsSeen,
  recordAcceptance,
  recordRefusal,
} from '../../domain/community/uploadQueue';
import { sessionService } from '../sessions/sessionService';
import { uploadQueueStore } from './uploadQueueStore';

/** Keeps one queue for each account. Every step is stored, so the app may stop at any point. */
class UploadService {
  #uploadMutex = new Mutex();

  /** Creates the queue on the first call. */
  readQueue(userId) {
    return uploadQueueStore.readQueue(userId);
  }

  enqueueSessions(userId, sessions) {
    return uploadQueueStore.updateQueue(userId, (queue) => enqueueSessions(queue, sessions));
  }

  declineSessions(userId, sessions) {
    return uploadQueueStore.updateQueue(userId, (queue) => markSessionsSeen(queue, sessions));
  }

  dismissRefusals(userId) {
    return uploadQueueStore.updateQueue(userId, (queue) => ({ ...queue, refusalCount: 0 }));
  }

  removeQueue(userId) {
    return uploadQueueStore.removeQueue(userId);
  }

  /** Empties the queue. If the server cannot be reached, it rejects and the rest stays queued. */
  uploadResults(backend, userId, profile) {
    return this.#uploadMutex.runExclusive(async () => {
      let queue = await uploadQueueStore.readRecord(userId);
      while (queue.results.length > 0) {
        const [result] = queue.results;
        const upload = { userId, installId: queue.installId, profile, result };
        const isAccepted = await backend.leaderboard.uploadResult(upload);
        const recordOutcome = isAccepted ? recordAcceptance : recordRefusal;
        queue = await uploadQueueStore.updateRecord(userId, (latestQueue) =>
          recordOutcome(latestQueue, result),
        );
      }

      const uploadedSessions = queue.pendingSessions;
      await sessionService.markSynced(uploadedSessions);
      return uploadQueueStore.updateRecord(userId, (latestQueue) => ({
        ...latestQueue,
        pendingSessions: differenceBy(latestQueue.pendingSessions, uploadedSessions, 'id'),
      }));
    });
  }
}

export const uploadService = new UploadService();
