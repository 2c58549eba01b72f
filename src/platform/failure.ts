/** What went wrong, in terms that a screen can turn into advice. */
export type FailureCode =
  | 'offline'
  | 'server'
  | 'stalled'
  | 'checksum'
  | 'low-storage'
  | 'not-offered'
  | 'model-missing'
  | 'model-damaged'
  | 'endings-unusable'
  | 'pack-unusable'
  | 'microphone-denied'
  | 'microphone-unavailable'
  | 'audio-missing'
  | 'already-open'
  | 'newer-data'
  | 'storage-failed'
  | 'too-many-profiles'
  | 'not-a-backup'
  | 'backup-cut-off'
  | 'backup-damaged'
  | 'backup-newer'
  | 'backup-too-large'
  | 'unknown';

export class Failure extends Error {
  override readonly name = 'Failure';

  constructor(
    readonly code: FailureCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'unknown';
}

// SQLite, Android, iOS and browsers each have their own words for a full disk, and none gives a code.
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

export function storageFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  const message = String(error);
  return new Failure(DISK_FULL.test(message) ? 'low-storage' : 'storage-failed', message, error);
}
