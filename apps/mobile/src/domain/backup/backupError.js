/**
 * Why a file cannot be imported. `code` is 'tooLarge', 'foreign', 'newerVersion', 'invalidJson',
 * 'invalidData', 'tooManySessions' or 'tooManyCustomWorkouts'. `path` locates invalid data.
 */
export class BackupError extends Error {
  name = 'BackupError';

  constructor(code, { path = [], cause } = {}) {
    super(`Backup refused with code "${code}" at path [${path.join(', ')}]`, { cause });
    this.code = code;
    this.path = path;
  }
}
