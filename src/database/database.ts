import type { SqlConnection } from '../device/sqlite';

export type Reader = Pick<SqlConnection, 'getAll'>;
export type Transaction = Pick<SqlConnection, 'getAll' | 'run' | 'execute'>;

/**
 * Serializes all access to one connection. A task holds the queue until it settles, so it must pass
 * its parameter to repositories: calling the database again from inside a task deadlocks.
 */
export interface Database {
  read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits when task resolves and rolls back when it rejects. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Waits for the queued tasks. Later tasks reject. */
  close(): Promise<void>;
}

async function runTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();
  let closePromise: Promise<void> | null = null;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (closePromise !== null) {
      return Promise.reject(new Error('The database is closed'));
    }
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => runTransaction(connection, task)),
    close: () => (closePromise ??= enqueueTask(() => connection.close())),
  };
}
