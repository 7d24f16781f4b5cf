import { BackupError } from '../../domain/backup/backupError';
import { MAX_BACKUP_MB } from '../../domain/backup/backupFile';
import { MAX_SESSIONS_PER_MONTH, MAX_STORED_CUSTOM_WORKOUTS } from '../../domain/backup/mergeRules';
import { formatCount, formatNumber } from '../../utils/format';

const ITEM_NAMES = { sessions: 'workout', customWorkouts: 'custom workout' };

function describePath(path) {
  const [section, index, field] = path;
  if (!(section in ITEM_NAMES) || index === undefined) return `“${path.join('.')}”`;
  const item = `${ITEM_NAMES[section]} ${formatNumber(index + 1)}`;
  return field ? `“${field}” in ${item}` : item;
}

const REFUSAL_MESSAGES = {
  tooLarge: `That file is over ${MAX_BACKUP_MB} MB, too large to be an Upcurl backup.`,
  foreign: 'That file isn’t an Upcurl backup. Choose the .json file that Export backup made.',
  newerVersion: 'That backup is from a newer version of Upcurl. Update the app and try again.',
  invalidJson: 'That backup is damaged or incomplete. Copy it again, or export a new one.',
  tooManySessions: `That backup would put over ${formatNumber(MAX_SESSIONS_PER_MONTH)} workouts in one month.`,
  tooManyCustomWorkouts: `That backup would leave you with over ${MAX_STORED_CUSTOM_WORKOUTS} custom workouts.`,
};

export function describeImportError(error) {
  if (!(error instanceof BackupError)) {
    return 'The import didn’t finish, and nothing was lost. Check that there’s free storage, then import the file again.';
  }
  const reason =
    error.code === 'invalidData'
      ? `That backup is damaged: ${describePath(error.path)} isn’t valid.`
      : REFUSAL_MESSAGES[error.code];
  return `${reason} Nothing was changed.`;
}

// Hermes has no Intl.ListFormat.
const formatList = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

export function describeImportResult(result) {
  const { addedSessionCount, duplicateSessionCount, customWorkoutCount, restoredRecords } = result;
  const additions = [
    addedSessionCount > 0 && formatCount(addedSessionCount, 'workout'),
    customWorkoutCount > 0 && formatCount(customWorkoutCount, 'custom workout'),
  ].filter(Boolean);
  if (additions.length === 0 && restoredRecords.length === 0) {
    return 'Nothing to add. Every workout in that backup is already here.';
  }
  return [
    additions.length > 0 && `Added ${formatList(additions)}.`,
    restoredRecords.length > 0 && `Restored your ${formatList(restoredRecords)}.`,
    duplicateSessionCount > 0 &&
      `${formatCount(duplicateSessionCount, 'workout was', 'workouts were')} already here.`,
  ]
    .filter(Boolean)
    .join(' ');
}
