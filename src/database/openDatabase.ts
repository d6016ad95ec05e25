import type { SqliteAdapter } from '../device/sqlite';
import { createDatabase, type Database, type Reader } from './database';
import { MIGRATIONS } from './migrations/migrations';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supported version ${MIGRATIONS.length}`);
    this.name = 'NewerSchemaError';
  }
}

interface OpenedDatabase {
  database: Database;
  /** True when the database had no schema before this call. */
  isNew: boolean;
}

async function getSchemaVersion(reader: Reader): Promise<number> {
  const [row] = await reader.getAll<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

async function applyMigrations(database: Database, schemaVersion: number): Promise<void> {
  for (const [offset, migrate] of MIGRATIONS.slice(schemaVersion).entries()) {
    await database.write(async (transaction) => {
      await migrate(transaction);
      await transaction.execute(`PRAGMA user_version = ${schemaVersion + offset + 1}`);
    });
  }
}

/** Opens and migrates the database. On failure it closes the connection and deletes nothing. */
export async function openDatabase(sqlite: SqliteAdapter): Promise<OpenedDatabase> {
  const connection = await sqlite.openConnection();
  const database = createDatabase(connection);
  try {
    const schemaVersion = await getSchemaVersion(connection);
    if (schemaVersion > MIGRATIONS.length) {
      throw new NewerSchemaError(schemaVersion);
    }
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await applyMigrations(database, schemaVersion);
    return { database, isNew: schemaVersion === 0 };
  } catch (error) {
    await database.close();
    throw error;
  }
}
