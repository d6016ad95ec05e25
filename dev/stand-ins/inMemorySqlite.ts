import type { Database, InitSqlJsStatic } from 'sql.js';
// The inline build embeds its WebAssembly, so it loads under both Jest and tsx.
// @ts-expect-error @types/sql.js does not declare this entry point.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlConnection, SqliteAdapter, SqlValue } from '../../src/device/sqlite';

function readRows<Row>(database: Database, sql: string, parameters?: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function createConnection(getDatabase: () => Database): SqlConnection {
  let isClosed = false;

  async function runOperation<Result>(operation: () => Result): Promise<Result> {
    if (isClosed) {
      throw new Error('The SQLite connection is closed');
    }
    return Promise.resolve(operation());
  }

  return {
    execute: (sql) => runOperation(() => void getDatabase().exec(sql)),
    run: (sql, parameters = []) => runOperation(() => void getDatabase().run(sql, parameters)),
    getAll: (sql, parameters) => runOperation(() => readRows(getDatabase(), sql, parameters)),
    close: () =>
      runOperation(() => {
        isClosed = true;
      }),
  };
}

/** SQLite on sql.js. Like a file, the data is shared by connections until deleteDatabase. */
export function createInMemorySqlite(): SqliteAdapter {
  let database: Database | null = null;

  function getDatabase(): Database {
    if (database === null) {
      throw new Error('The SQLite database has been deleted');
    }
    return database;
  }

  return {
    async openConnection() {
      const sqlJs = await (initSqlJs as InitSqlJsStatic)();
      const previousDatabase = database;
      // A process restart discards an uncommitted transaction. SAVEPOINT begins one if none is open.
      previousDatabase?.exec('SAVEPOINT reopen; ROLLBACK');
      database = new sqlJs.Database(previousDatabase?.export());
      previousDatabase?.close();
      return createConnection(getDatabase);
    },
    deleteDatabase() {
      database?.close();
      database = null;
      return Promise.resolve();
    },
  };
}
