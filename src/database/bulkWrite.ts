import type { SqlValue } from '../device/sqlite';
import type { Transaction } from './database';

// A batch of rows is bound as one JSON parameter, so its cost in native calls is that of one row.

const ROWS_PER_STATEMENT = 500;

/** SQLite stores a JSON boolean as 0 or 1. */
type ColumnValue = SqlValue | boolean;

interface TableMapping<Entity, Column extends string> {
  tableName: string;
  columns: readonly Column[];
  createRow: (entity: Entity) => Record<Column, ColumnValue>;
}

/** Called after each statement with the number of rows that it wrote. */
export type BatchListener = (rowCount: number) => void;

async function runBatches<Entity, Column extends string>(
  transaction: Transaction,
  sql: string,
  { columns, createRow }: TableMapping<Entity, Column>,
  entities: readonly Entity[],
  onBatchWritten?: BatchListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < entities.length; startIndex += ROWS_PER_STATEMENT) {
    const rows = entities.slice(startIndex, startIndex + ROWS_PER_STATEMENT).map(createRow);
    const values = rows.map((row) => columns.map((column) => row[column]));
    await transaction.run(sql, [JSON.stringify(values)]);
    onBatchWritten?.(rows.length);
  }
}

export function insertRows<Entity, Column extends string>(
  transaction: Transaction,
  mapping: TableMapping<Entity, Column>,
  entities: readonly Entity[],
  onBatchWritten?: BatchListener,
): Promise<void> {
  const { tableName, columns } = mapping;
  const sql = `
    INSERT INTO ${tableName} (${columns.join(', ')})
    SELECT ${columns.map((_column, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`;
  return runBatches(transaction, sql, mapping, entities, onBatchWritten);
}

/** Updates the rows that `mapping.columns[0]`, the primary key, identifies. */
export function updateRows<Entity, Column extends string>(
  transaction: Transaction,
  mapping: TableMapping<Entity, Column>,
  entities: readonly Entity[],
  onBatchWritten?: BatchListener,
): Promise<void> {
  const { tableName, columns } = mapping;
  const [keyCondition, ...assignments] = columns.map(
    (column, index) => `${column} = batch.value ->> ${index}`,
  );
  const sql = `
    UPDATE ${tableName} SET ${assignments.join(', ')}
    FROM json_each(?) AS batch WHERE ${tableName}.${keyCondition}`;
  return runBatches(transaction, sql, mapping, entities, onBatchWritten);
}
