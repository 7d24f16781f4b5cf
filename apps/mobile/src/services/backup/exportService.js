import chunk from 'lodash/chunk';

import { serializeBackup } from '../../domain/backup/backupFile';
import { toBackupSession } from '../../domain/backup/backupSession';
import { serializeWorkoutsCsv } from '../../domain/backup/workoutsCsv';
import { toDay } from '../../domain/progress/calendarDay';
import { logger } from '../../utils/logger';
import { sessionService } from '../sessions/sessionService';
import { UnreadableRecordError } from '../storage/recordFormat';
import { readLocalData } from './localData';

const READ_BATCH_SIZE = 50;

/** One unreadable record must not prevent a backup of the rest, so its summary is exported alone. */
async function readBackupSession(summary) {
  try {
    return toBackupSession(await sessionService.readSession(summary));
  } catch (error) {
    if (!(error instanceof UnreadableRecordError)) throw error;
    logger.error(`Exporting session ${summary.id} without its sets and reps`, error);
    return toBackupSession({ ...summary, sets: [], reps: [] });
  }
}

/** Each method resolves with a file as `{ text, mimeType, fileName }`. */
class ExportService {
  async createBackupFile() {
    const exportedAt = Date.now();
    const localData = await readLocalData();
    const sessions = [];
    for (const summaries of chunk(localData.sessions, READ_BATCH_SIZE)) {
      sessions.push(...(await Promise.all(summaries.map(readBackupSession))));
    }
    return {
      text: serializeBackup({ ...localData, sessions, exportedAt }),
      mimeType: 'application/json',
      fileName: `upcurl-backup-${toDay(exportedAt)}.json`,
    };
  }

  async createCsvFile() {
    return {
      text: serializeWorkoutsCsv(await sessionService.listSummaries()),
      mimeType: 'text/csv',
      fileName: `upcurl-workouts-${toDay(Date.now())}.csv`,
    };
  }
}

export const exportService = new ExportService();
