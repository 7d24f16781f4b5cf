import chunk from 'lodash/chunk';
import isEmpty from 'lodash/isEmpty';
import sortBy from 'lodash/sortBy';

import { BackupError } from '../../domain/backup/backupError';
import { MAX_BACKUP_BYTES, parseBackup } from '../../domain/backup/backupFile';
import { toImportedSession } from '../../domain/backup/backupSession';
import {
  getImportChanges,
  hasPlanConflict,
  isBackupPlanAhead,
} from '../../domain/backup/mergeRules';
import { planService } from '../plan/planService';
import { profileService } from '../profile/profileService';
import { settingsService } from '../profile/settingsService';
import { sessionService } from '../sessions/sessionService';
import { customWorkoutService } from '../workouts/customWorkoutService';
import { readLocalData } from './localData';

const WRITE_BATCH_SIZE = 100;

// Each record is written before the records that its merge rule reads, so that a retry after a failed
// write reaches the same result.
async function writeChanges({ profile, settings, customWorkouts, plan, assessment, sessions }) {
  if (!isEmpty(profile)) await profileService.updateProfile(profile);
  if (!isEmpty(settings)) await settingsService.updateSettings(settings);
  if (!isEmpty(customWorkouts)) await customWorkoutService.mergeWorkouts(customWorkouts);
  if (plan) await planService.writePlan(plan);
  if (assessment) await planService.writeAssessment(assessment);
  for (const batch of chunk(sortBy(sessions, 'day'), WRITE_BATCH_SIZE)) {
    await sessionService.addSessions(batch.map(toImportedSession));
  }
}

class ImportService {
  /**
   * Merges the backup in `file` (`{ size, text() }`) and resolves with what it added. A BackupError is
   * thrown before any write. `confirmBackupPlan({ localPlan, backupPlan })` resolves a plan conflict.
   */
  async importBackup(file, { confirmBackupPlan }) {
    if (file.size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
    const backup = parseBackup(await file.text());
    const local = await readLocalData();
    const usesBackupPlan = hasPlanConflict(local, backup)
      ? await confirmBackupPlan({ localPlan: local.plan, backupPlan: backup.plan })
      : isBackupPlanAhead(local, backup);

    const changes = getImportChanges(local, backup, { usesBackupPlan });
    await writeChanges(changes);
    return {
      addedSessionCount: changes.sessions.length,
      duplicateSessionCount: backup.sessions.length - changes.sessions.length,
      customWorkoutCount: changes.customWorkouts.length,
      restoredRecords: ['plan', 'profile', 'settings'].filter((name) => !isEmpty(changes[name])),
    };
  }
}

export const importService = new ImportService();
