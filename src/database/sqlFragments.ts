import { ASSET_STATUSES } from '../domain/entities';

/** The right side of IN, for one parameter that is a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export function qualifyColumns(tableName: string, columns: readonly string[]): string {
  return columns.map((column) => `${tableName}.${column}`).join(', ');
}

/** Returns the result columns of StatusCounts for the assets that match the SQL condition. */
export function selectStatusCounts(condition: string): string {
  return ASSET_STATUSES.map(
    (status) =>
      `(SELECT count(*) FROM assets WHERE ${condition} AND assets.status = '${status}') AS ${status}`,
  ).join(', ');
}
