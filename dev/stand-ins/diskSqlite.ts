import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { SqliteAdapter } from '../../src/device/sqlite';

/** SQLite on a file in directory. Unlike sql.js, it does not hold the database in memory. */
export function createDiskSqlite(directory: string): SqliteAdapter {
  return {
    async openConnection() {
      await mkdir(directory, { recursive: true });
      const database = new Database(path.join(directory, 'database.sqlite'));
      const runOperation = <Result>(operation: () => Result) => Promise.resolve().then(operation);
      return {
        execute: (sql) => runOperation(() => database.exec(sql)),
        run: (sql, parameters) => runOperation(() => void database.run(sql, parameters)),
        getAll: (sql, parameters) => runOperation(() => database.all(sql, parameters) as never[]),
        close: () => runOperation(() => database.close()),
      };
    },
    deleteDatabase: () => rm(directory, { recursive: true, force: true }),
  };
}
