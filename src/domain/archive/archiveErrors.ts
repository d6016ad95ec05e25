type ArchiveErrorCode = 'notBackup' | 'truncated' | 'corrupt' | 'newerVersion';

/** A refused archive. The UI translates `code`; `message` is for developers. */
export class ArchiveError extends Error {
  constructor(
    readonly code: ArchiveErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ArchiveError';
  }
}

export class InsufficientSpaceError extends Error {
  constructor(
    readonly requiredByteCount: number,
    readonly freeByteCount: number,
  ) {
    super(`requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`);
    this.name = 'InsufficientSpaceError';
  }
}

export class CancelledError extends Error {
  constructor() {
    super('The task was aborted through its signal');
    this.name = 'CancelledError';
  }
}

/** Throws `corrupt` with message unless condition holds. */
export function assertIntact(condition: boolean, message: string): asserts condition {
  if (!condition) {
    throw new ArchiveError('corrupt', message);
  }
}
