import type { DeviceAdapters } from '../../src/device/adapters';
import type { FileStore } from '../../src/device/fileStore';
import type { SqliteAdapter } from '../../src/device/sqlite';

/**
 * `write`, `read` and `fileWrite` make those operations reject. `slowRead` and `slowWrite` suspend
 * database operations until the fault changes.
 */
export type PreviewFault = 'write' | 'read' | 'slowRead' | 'slowWrite' | 'fileWrite';

declare global {
  interface Window {
    /** Defined once the preview has started, for the console and for `page.evaluate`. */
    preview: { adapters: DeviceAdapters; setFault: (fault: PreviewFault | null) => void };
  }
}

export function createFaultInjector() {
  let activeFault: PreviewFault | null = null;
  const resumeCallbacks: (() => void)[] = [];

  function setFault(fault: PreviewFault | null): void {
    activeFault = fault;
    resumeCallbacks.splice(0).forEach((resume) => resume());
  }

  function wrapOperation<Parameters extends unknown[], Result>(
    operation: (...parameters: Parameters) => Promise<Result>,
    rejectingFault: PreviewFault,
    suspendingFault?: PreviewFault,
  ) {
    return async (...parameters: Parameters): Promise<Result> => {
      while (activeFault === suspendingFault) {
        await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
      }
      if (activeFault === rejectingFault) {
        throw new Error(`Injected fault: ${rejectingFault}`);
      }
      return operation(...parameters);
    };
  }

  function wrapSqlite(sqlite: SqliteAdapter): SqliteAdapter {
    return {
      async openConnection() {
        const connection = await sqlite.openConnection();
        return {
          ...connection,
          // Every write starts with execute('BEGIN IMMEDIATE').
          execute: wrapOperation((sql) => connection.execute(sql), 'write', 'slowWrite'),
          getAll: (sql, parameters) =>
            wrapOperation(() => connection.getAll<never>(sql, parameters), 'read', 'slowRead')(),
        };
      },
      deleteDatabase: wrapOperation(() => sqlite.deleteDatabase(), 'fileWrite'),
    };
  }

  function wrapFileStore(files: FileStore): FileStore {
    return {
      ...files,
      writeFile: wrapOperation(files.writeFile.bind(files), 'fileWrite'),
      openForWriting: wrapOperation(files.openForWriting.bind(files), 'fileWrite'),
      moveFile: wrapOperation(files.moveFile.bind(files), 'fileWrite'),
    };
  }

  return { setFault, wrapSqlite, wrapFileStore };
}
