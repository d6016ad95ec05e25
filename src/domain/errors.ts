export type DomainErrorCode =
  'duplicateCode' | 'duplicateRoom' | 'recordNotFound' | 'staleImportPlan';

/** A violated rule. The UI translates `code`; `message` is for developers. */
export class DomainError extends Error {
  constructor(
    readonly code: DomainErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'DomainError';
  }
}

export function hasErrorCode(error: unknown, code: DomainErrorCode): boolean {
  return error instanceof DomainError && error.code === code;
}

/** Returns record, or throws `recordNotFound` when it is undefined. */
export function requireRecord<T>(record: T | undefined, entityName: string, id: string): T {
  if (record === undefined) {
    throw new DomainError('recordNotFound', `${entityName} with id ${id} does not exist`);
  }
  return record;
}
