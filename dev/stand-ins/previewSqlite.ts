import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { createExpoSqlite, DATABASE_NAME } from '../../src/device/expo/expoSqlite';
import type { FileStore } from '../../src/device/fileStore';
import type { SqlConnection, SqliteAdapter } from '../../src/device/sqlite';
import type { PreviewOptions } from './previewOptions';

async function openNewerDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(':memory:');
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const rejectWrite = () => Promise.reject(new Error('Read-only database: database=newer is set'));
  return {
    execute: rejectWrite,
    run: rejectWrite,
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

/** The phone's adapter. In a browser its file is outside the FileStore, so expo-sqlite deletes it. */
export function createPreviewSqlite(
  files: FileStore,
  simulatedState: PreviewOptions['database'],
): SqliteAdapter {
  const sqlite = createExpoSqlite(files);
  return {
    openConnection() {
      if (simulatedState === 'broken') {
        return Promise.reject(new Error('File is not a database: database=broken is set'));
      }
      return simulatedState === 'newer' ? openNewerDatabase() : sqlite.openConnection();
    },
    deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
  };
}
