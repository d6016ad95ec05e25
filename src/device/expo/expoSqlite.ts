import { openDatabaseAsync } from 'expo-sqlite';

import type { FileStore } from '../fileStore';
import type { SqliteAdapter } from '../sqlite';

export const DATABASE_NAME = 'walkdown.db';

/** expo-sqlite's default directory, relative to the documents directory. */
const DATABASE_DIRECTORY = 'SQLite';

export function createExpoSqlite(files: FileStore): SqliteAdapter {
  return {
    async openConnection() {
      const database = await openDatabaseAsync(DATABASE_NAME);
      return {
        execute: (sql) => database.execAsync(sql),
        run: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
        getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        close: () => database.closeAsync(),
      };
    },
    // deleteDatabaseAsync would keep the -wal, -shm and -journal files.
    deleteDatabase: () => files.deleteDirectory(files.getDocumentUri(DATABASE_DIRECTORY)),
  };
}
