export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteAdapter {
  /** Opens the app's one database file, creating it when it is missing. */
  openConnection(): Promise<SqlConnection>;
  /** Deletes the closed database with its sidecar files. A missing database is not an error. */
  deleteDatabase(): Promise<void>;
}
